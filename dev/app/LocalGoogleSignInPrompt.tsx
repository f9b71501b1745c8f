import type { GoogleSignInPromptProps } from '../../app/src/ports/GoogleSignInPrompt';
import { Avatar, ListRow, Sheet } from '../../app/src/ui';

/** Google hosts the first address. The second needs the emailed code once. */
const ACCOUNTS = [
  { sub: '1001', name: 'Neha Kapoor', email: 'neha.kapoor.demo@gmail.com', email_verified: true },
  { sub: '1002', name: 'Vikram Sethi', email: 'vikram@sethi.example', email_verified: true },
];

export function LocalGoogleSignInPrompt({ onIdToken, onCancel }: GoogleSignInPromptProps) {
  return (
    <Sheet isFlush title="Local Google accounts" onClose={onCancel}>
      {ACCOUNTS.map((claims) => (
        <ListRow
          key={claims.sub}
          leading={<Avatar name={claims.name} />}
          title={claims.name}
          subtitle={claims.email}
          onPress={() => onIdToken(JSON.stringify(claims))}
        />
      ))}
    </Sheet>
  );
}
