import { View } from 'react-native';
import { Text } from '../../components/text';

const INVISIBLE_CHARACTER = /([\u0000-\u0020\u007f-\u00a0])/;
const ASCII_NAMES: Record<number, string> = { 2: 'STX', 3: 'ETX', 4: 'EOT', 27: 'ESC', 29: 'GS', 30: 'RS', 32: 'SP' };

function getCharacterName(character: string) {
  const code = character.charCodeAt(0);
  return ASCII_NAMES[code] ?? `0x${code.toString(16).toUpperCase().padStart(2, '0')}`;
}

/** Shows `text` with each control character and space replaced by its highlighted ASCII name. */
export function ReceivedText({ text }: { text: string }) {
  const segments = text.split(INVISIBLE_CHARACTER).filter(Boolean);
  // Sibling elements, because a name nested in the text could be split by a line break.
  return (
    <View testID="received-text" className="flex-row flex-wrap rounded-input bg-surface-container p-3">
      {segments.map((segment, index) =>
        INVISIBLE_CHARACTER.test(segment) ? (
          <Text key={index} variant="label" tone="inverse" className="mx-0.5 rounded bg-navy px-1">
            {`‹${getCharacterName(segment)}›`}
          </Text>
        ) : (
          <Text key={index} variant="label" className="max-w-full">
            {segment}
          </Text>
        ),
      )}
    </View>
  );
}
