import { addActiveStudent, createClassroom } from '@tuition/dev/testing';
import { buildBatchPath, expect, findText, test } from './support';
import { recordCashPayment } from './support/fees';

test('acceptance check 8: ₹1,000 in cash on a ₹1,500 fee is partial with a balance of ₹500', async ({
  server,
  openDevice,
}) => {
  const classroom = await createClassroom(server);
  await addActiveStudent(classroom);
  const page = await openDevice(classroom.owner, `${buildBatchPath(classroom)}?section=fees`);
  await recordCashPayment(page, 'Aarav Mehta', '₹1,000');
  await expect(findText(page, 'Partial')).toBeVisible();
  await expect(findText(page, 'Balance ₹500')).toBeVisible();
});
