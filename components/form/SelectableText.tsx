import { Text } from '@/components/ui/Text';

export function SelectableText({ text, testID }: { text: string; testID?: string }) {
  return (
    <Text selectable testID={testID}>
      {text}
    </Text>
  );
}
