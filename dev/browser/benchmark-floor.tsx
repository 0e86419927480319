import { registerRootComponent } from 'expo';
import { useRef, useState } from 'react';
import { Text, TextInput, View } from 'react-native';
import { openSqlite } from '../../src/lib/device/sqlite';
import { Database } from '../../src/lib/handheld/storage/database';
import type { SqlDriver } from '../../src/lib/handheld/storage/sql-driver';

/** The reference for the scan benchmark: one input, one insert, one text. `?request` adds one request per scan. */
function FloorScreen({ database }: { database: SqlDriver }) {
  const inputRef = useRef<TextInput>(null);
  const [lastScan, setLastScan] = useState('');

  async function saveScan(text: string) {
    if (location.search === '?request') await fetch('/health').then((response) => response.json());
    await database.run('INSERT INTO scans VALUES (?)', [text]);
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
  const database = await openSqlite();
  // Applies the app's journal and durability settings.
  await Database.open(database);
  await database.exec('CREATE TABLE IF NOT EXISTS scans (text TEXT)');
  registerRootComponent(() => <FloorScreen database={database} />);
}
