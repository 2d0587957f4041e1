import {BYTES_PER_MEGABYTE, MAX_IMPORT_BYTES} from '@mintgauge/core';
import {type ReactElement, useState} from 'react';
import {ImportIntroduction} from '../../components/import/ImportIntroduction';
import {ImportReview} from '../../components/import/ImportReview';
import {
  AppButton,
  Screen,
  ScreenHeader,
  useSnackbar,
} from '../../components/shared';
import {usePickImportDocument} from '../../hooks/useImport';
import type {StackScreenProps} from '../../navigation/routes';
import type {PickedDocument} from '../../platform';

export function ImportScreen({
  navigation,
}: StackScreenProps<'Import'>): ReactElement {
  const showSnackbar = useSnackbar();
  const pickDocument = usePickImportDocument();
  const [selection, setSelection] = useState<{
    id: number;
    document: PickedDocument;
  } | null>(null);

  function selectDocument(document: PickedDocument | null): void {
    if ((document?.sizeBytes ?? 0) > MAX_IMPORT_BYTES) {
      showSnackbar(
        `That file is larger than ${MAX_IMPORT_BYTES / BYTES_PER_MEGABYTE} MB. Split it and import each part.`,
      );
    } else if (document) {
      setSelection({id: (selection?.id ?? 0) + 1, document});
    }
  }

  const chooseFile = (): void =>
    pickDocument.mutate(undefined, {
      onSuccess: selectDocument,
      onError: () =>
        showSnackbar(
          "That file couldn't be opened. Save it to this phone and try again.",
        ),
    });
  const header = (
    <ScreenHeader title="Import cards" onBack={navigation.goBack} />
  );

  return selection ? (
    <ImportReview
      key={selection.id}
      selectionId={selection.id}
      document={selection.document}
      header={header}
      onChooseFile={chooseFile}
      onDone={() => navigation.popTo('Tabs', {screen: 'Collection'})}
    />
  ) : (
    <Screen
      header={header}
      footer={
        <AppButton
          icon="folder-open-outline"
          label="Choose a file"
          onPress={chooseFile}
        />
      }>
      <ImportIntroduction />
    </Screen>
  );
}
