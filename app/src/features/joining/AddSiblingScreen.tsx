import { FindBatchScreen } from './FindBatchScreen';

export default function AddSiblingScreen() {
  return <FindBatchScreen joiner="sibling" />;
}
