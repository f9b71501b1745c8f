import {
  paymentMethodSchema,
  paymentSettingsFieldsSchema,
  type PaymentSettings,
} from '@tuition/core/paymentLinks';
import { identity } from 'es-toolkit';
import Copy from 'lucide-react-native/icons/copy';
import { useApiQuery, useApiWrite } from '../../api';
import { FormBody, TextField, useAssertUnchanged, useFieldBinding, useZodForm } from '../../forms';
import { useTranslate } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { useWorkspace } from '../../session';
import { Button, ChoiceInput, Panel, QueryView, Screen, Text, useFeedback, useSharing } from '../../ui';

const CODE_INPUT_PROPS = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

function SettingsForm({ settings }: { settings: PaymentSettings }) {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const { workspaceId } = useWorkspace();
  const { showToast } = useFeedback();
  const { copyText } = useSharing();
  const assertUnchanged = useAssertUnchanged('paymentLinks.getSettings', { workspaceId }, identity);
  const saveSettings = useApiWrite('paymentLinks.saveSettings');
  const form = useZodForm({
    schema: paymentSettingsFieldsSchema,
    editsRecord: true,
    defaultValues: {
      method: settings.method,
      upiId: settings.upiId ?? '',
      keyId: settings.keyId ?? '',
      keySecret: '',
      webhookSecret: '',
    },
    linkedFields: ['keyId', 'keySecret', 'webhookSecret'],
    async onSubmit(fields) {
      await assertUnchanged(settings);
      await saveSettings({ workspaceId, ...fields });
      showToast(t('common.saved'));
      navigation.popTo('Fees', { workspaceId });
    },
  });
  const method = useFieldBinding(form, 'method');

  function changeMethod(value: PaymentSettings['method']) {
    // An invalid value in a field that is then hidden would block saving without a visible error.
    const issues = paymentSettingsFieldsSchema.safeParse(form.getValues()).error?.issues ?? [];
    for (const name of paymentSettingsFieldsSchema.keyof().options) {
      if (issues.some(({ path }) => path[0] === name)) form.resetField(name);
    }
    method.onChange(value);
  }

  return (
    <FormBody form={form} submitLabel={t('common.save')}>
      <ChoiceInput
        label={t('paymentLinks.settings.method')}
        options={paymentMethodSchema.options.map((value) => ({
          value,
          label: t(`paymentLinks.settings.methods.${value}`),
        }))}
        value={method.value}
        onChange={changeMethod}
      />
      <Text color="muted">{t(`paymentLinks.settings.methodHints.${method.value}`)}</Text>
      {method.value === 'upi' && (
        <TextField
          {...CODE_INPUT_PROPS}
          form={form}
          name="upiId"
          inputMode="email"
          label={t('paymentLinks.settings.upiId')}
          hint={t('paymentLinks.settings.upiIdHint')}
        />
      )}
      {method.value === 'razorpay' && (
        <>
          <TextField
            {...CODE_INPUT_PROPS}
            form={form}
            name="keyId"
            label={t('paymentLinks.settings.keyId')}
          />
          {(['keySecret', 'webhookSecret'] as const).map((name) => (
            <TextField
              key={name}
              {...CODE_INPUT_PROPS}
              secureTextEntry
              form={form}
              name={name}
              label={t(`paymentLinks.settings.${name}`)}
              hint={settings.keyId ? t('paymentLinks.settings.secretSaved') : undefined}
            />
          ))}
          <Panel>
            <Text variant="caption">{t('paymentLinks.settings.webhookHelp')}</Text>
            <Text selectable>{settings.webhookUrl}</Text>
            <Button
              variant="secondary"
              icon={Copy}
              label={t('paymentLinks.settings.copyWebhookUrl')}
              onPress={() => copyText(settings.webhookUrl)}
            />
          </Panel>
        </>
      )}
    </FormBody>
  );
}

export default function PaymentSettingsScreen({ params: { workspaceId } }: ScreenProps<'PaymentSettings'>) {
  const t = useTranslate();
  const query = useApiQuery('paymentLinks.getSettings', { workspaceId });
  return (
    <Screen width="narrow" title={t('paymentLinks.settings.title')}>
      <QueryView query={query}>{(settings) => <SettingsForm settings={settings} />}</QueryView>
    </Screen>
  );
}
