import type { StudentParams } from '@tuition/core/common';

export interface StatementSheetProps {
  params: StudentParams;
  onClose: () => void;
}
