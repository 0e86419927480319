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
  return (
    <View className="rounded-input bg-surface-container p-3">
      <Text testID="received-text" variant="label">
        {text.split(INVISIBLE_CHARACTER).map((segment, index) =>
          INVISIBLE_CHARACTER.test(segment) ? (
            <Text key={index} variant="label" tone="inverse" className="bg-navy px-1">
              {`‹${getCharacterName(segment)}›`}
            </Text>
          ) : (
            segment
          ),
        )}
      </Text>
    </View>
  );
}
