import { Input } from './Input';

// On iOS a selectable Text can only be copied whole; a read-only input has selection handles.
export function SelectableText({ text, testID }: { text: string; testID?: string }) {
  return <Input multiline readOnly scrollEnabled={false} testID={testID} value={text} />;
}
