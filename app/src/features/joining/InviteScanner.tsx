import { parseJoinCode } from '@tuition/core/joining';
import { parsePersonalLinkToken } from '@tuition/core/students';
import { Suspense, useState } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../i18n';
import { useAdapters } from '../../ports/DeviceAdapters';
import { createStyles, Notice, RADIUS, Spinner, Text } from '../../ui';

export function InviteScanner({
  onCode,
  onPersonalLink,
  onUnavailable,
}: {
  onCode: (code: string) => void;
  onPersonalLink: (token: string) => void;
  onUnavailable: () => void;
}) {
  const t = useTranslate();
  const styles = useStyles();
  const { QrScanner } = useAdapters();
  const [hasSeenOtherCode, setHasSeenOtherCode] = useState(false);

  function handleScan(text: string) {
    const code = parseJoinCode(text);
    const token = parsePersonalLinkToken(text);
    if (code) onCode(code);
    else if (token) onPersonalLink(token);
    else setHasSeenOtherCode(true);
  }

  return (
    <>
      <View style={styles.viewfinder}>
        <Suspense fallback={<Spinner />}>
          <QrScanner onScan={handleScan} onUnavailable={onUnavailable} />
        </Suspense>
      </View>
      {hasSeenOtherCode ? (
        <Notice tone="warning" text={t('joining.notInviteQr')} />
      ) : (
        <Text color="muted" align="center">
          {t('joining.scanHint')}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: {
    width: '100%',
    maxWidth: 400,
    aspectRatio: 1,
    alignSelf: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.scrim,
  },
}));
