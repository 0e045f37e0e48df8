import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '@/components/buttons/Button';
import { Banner } from '@/components/feedback/Banner';
import { space } from '@/constants/theme';
import { saveFile } from '@/services/saveFile';
import { fetchStatementCsv } from '@/store/api/statements';
import { statementFileName } from '@rules/statement';

const NOT_SAVED = 'The spreadsheet could not be saved. Free some space on this phone, and try again.';

export function CsvButton({ filters }) {
  const dispatch = useDispatch();
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);

  async function save() {
    setBusy(true);
    setProblem(null);
    const { data: bytes, error } = await dispatch(fetchStatementCsv(filters));
    const file = { name: statementFileName(filters), mimeType: 'text/csv', bytes };
    if (error) setProblem(error.message);
    else await saveFile(file).catch(() => setProblem(NOT_SAVED));
    setBusy(false);
  }

  return (
    <>
      <Button
        variant="link"
        icon="download-outline"
        title="Spreadsheet (CSV)"
        busy={busy}
        onPress={save}
        style={styles.link}
      />
      {problem ? <Banner kind="error" text={problem} /> : null}
    </>
  );
}

const styles = StyleSheet.create({ link: { alignSelf: 'flex-start', marginVertical: -space.sm } });
