import type { StaffBatch } from '@tuition/core/batches';
import { teamRoleSchema, type MemberAccess } from '@tuition/core/team';
import { xor } from 'es-toolkit';
import { useTranslate } from '../../i18n';
import {
  Checkbox,
  ChoiceInput,
  EmptyState,
  FieldFrame,
  QueryView,
  useListSearch,
  type QueryState,
} from '../../ui';

interface Binding<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string;
}

interface AccessInputsProps {
  role: Binding<MemberAccess['role']>;
  batchIds: Binding<string[]>;
  batchesQuery: QueryState<StaffBatch[]>;
}

/** Chooses a member's role and, for a teacher, their batches. */
export function AccessInputs({ role, batchIds, batchesQuery }: AccessInputsProps) {
  const t = useTranslate();
  const { matchingItems, searchInput, noMatchState } = useListSearch(
    batchesQuery.data,
    (batch) => batch.title,
  );
  return (
    <>
      <ChoiceInput
        {...role}
        label={t('team.role')}
        hint={t(`team.roleHints.${role.value}`)}
        options={teamRoleSchema.options.map((value) => ({ value, label: t(`account.roles.${value}`) }))}
      />
      {role.value === 'teacher' && (
        <FieldFrame
          label={t('team.batches')}
          error={batchIds.error}
          hint={batchesQuery.data?.length === 0 ? t('team.noBatchesYet') : undefined}
        >
          {searchInput}
          {noMatchState && <EmptyState {...noMatchState} />}
          <QueryView query={{ ...batchesQuery, data: matchingItems }}>
            {(batches) =>
              batches.map(({ id, title }) => (
                <Checkbox
                  key={id}
                  label={title}
                  value={batchIds.value.includes(id)}
                  onChange={() => batchIds.onChange(xor(batchIds.value, [id]))}
                />
              ))
            }
          </QueryView>
        </FieldFrame>
      )}
    </>
  );
}
