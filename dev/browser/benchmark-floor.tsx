import { registerRootComponent } from 'expo';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { useRef, useState } from 'react';
import { Text, TextInput, View } from 'react-native';

/** The reference for the scan benchmark: one input, one insert, one text. `?request` adds one request per scan. */
function FloorScreen({ database }: { database: SQLiteDatabase }) {
  const inputRef = useRef<TextInput>(null);
  const [lastScan, setLastScan] = useState('');

  async function saveScan(text: string) {
    if (location.search === '?request') await fetch('/health').then((response) => response.json());
    await database.runAsync('INSERT INTO scans VALUES (?)', text);
    setLastScan(text);
    inputRef.current?.clear();
  }

  return (
    <View>
      <TextInput
        ref={inputRef}
        autoFocus
        blurOnSubmit={false}
        onSubmitEditing={(event) => saveScan(event.nativeEvent.text)}
      />
      <Text testID="last-entry">{lastScan}</Text>
    </View>
  );
}

export async function startBenchmarkFloor() {
  const database = await openDatabaseAsync('floor.db');
  await database.execAsync('CREATE TABLE IF NOT EXISTS scans (text TEXT)');
  registerRootComponent(() => <FloorScreen database={database} />);
}
