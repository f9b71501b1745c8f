import { FindBatchScreen } from './FindBatchScreen';

export default function JoinScreen() {
  return <FindBatchScreen />;
}
