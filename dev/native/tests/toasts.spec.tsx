import { expect, test } from '@jest/globals';
import { render, screen, within } from '@testing-library/react-native';
import { translateToEnglish } from '@tuition/core/i18n';
import { noop } from 'es-toolkit';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Button } from '../../../app/src/ui/Button';
import { FeedbackProvider } from '../../../app/src/ui/FeedbackProvider';
import { Sheet } from '../../../app/src/ui/Sheet';
import { pressButton } from './support/views';

test("a failure in a sheet is shown inside the sheet's modal, not behind it", async () => {
  await render(
    <SafeAreaProvider>
      <FeedbackProvider>
        <Sheet title="Refund" onClose={noop}>
          <Button label="Save" onPress={() => Promise.reject(new Error('Save failed'))} />
        </Sheet>
      </FeedbackProvider>
    </SafeAreaProvider>,
  );
  await pressButton('Save');
  const modal = within(screen.getByLabelText('Refund'));
  expect(await modal.findByText(translateToEnglish('errors.unexpected'))).toBeOnTheScreen();
});
