import type {ImportOptions} from '@mintgauge/core';
import {type ReactElement, type ReactNode, useState} from 'react';
import {useImport, useImportPreview} from '../../hooks/useImport';
import type {PickedDocument} from '../../platform';
import {
  ApiError,
  getErrorMessage,
  HTTP_STATUS,
} from '../../services/api/errors';
import {formatCount} from '../../utils/formatters';
import {
  AppButton,
  ButtonRow,
  EmptyState,
  ErrorState,
  LoadingState,
  Notice,
  Screen,
} from '../shared';
import {ColumnsSection} from './ColumnsSection';
import {ImportQuestions} from './ImportQuestions';
import {ImportSummary} from './ImportSummary';
import {PreviewCardsSection} from './PreviewCardsSection';
import {RejectedRowsSection} from './RejectedRowsSection';

interface ImportReviewProps {
  selectionId: number;
  document: PickedDocument;
  header: ReactNode;
  onChooseFile: () => void;
  onDone: () => void;
}

/** The Import screen once a file is chosen: its preview, and then the import's result. */
export function ImportReview({
  selectionId,
  document,
  header,
  onChooseFile,
  onDone,
}: ImportReviewProps): ReactElement {
  const [options, setOptions] = useState<ImportOptions>({});
  const {
    data: preview,
    error,
    isFetching,
    refetch,
  } = useImportPreview(selectionId, {document, options});
  const importFile = useImport();

  if (importFile.isSuccess) {
    const {importedCount, rejectedRows} = importFile.data;
    // The key resets the scroll offset. A retry after a lost reply finds that its cards are already stored.
    return (
      <Screen
        key="result"
        header={header}
        footer={<AppButton label="View collection" onPress={onDone} />}>
        <EmptyState
          icon="check"
          tone="success"
          title={
            importedCount === 0
              ? 'These cards are in your collection'
              : `${formatCount(importedCount, 'card')} added`
          }
          message="Values arrive over the next hours or days. Open a card to price it now, or to add photos and a grade."
        />
        <RejectedRowsSection rows={rejectedRows} />
      </Screen>
    );
  }
  if (error && !isFetching) {
    const isFileRefused =
      error instanceof ApiError && error.status < HTTP_STATUS.tooManyRequests;
    return (
      <Screen
        header={header}
        footer={
          <AppButton
            variant={isFileRefused ? 'primary' : 'text'}
            label="Choose another file"
            onPress={onChooseFile}
          />
        }>
        {isFileRefused ? (
          <EmptyState
            icon="file-alert-outline"
            tone="error"
            title="Can't import this file"
            message={error.message}
          />
        ) : (
          <ErrorState
            title="Can't check this file"
            message={getErrorMessage(error)}
            onRetry={refetch}
          />
        )}
      </Screen>
    );
  }
  if (preview === undefined) {
    return (
      <Screen header={header}>
        <LoadingState label={`Reading ${document.name}`} />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        preview.importedCount === 0 ? (
          <AppButton label="Choose another file" onPress={onChooseFile} />
        ) : (
          <>
            {importFile.error && (
              <Notice
                tone="error"
                message={getErrorMessage(importFile.error)}
              />
            )}
            <ButtonRow
              secondary={
                <AppButton
                  variant="text"
                  label="Change file"
                  isDisabled={importFile.isPending}
                  onPress={onChooseFile}
                />
              }
              primary={
                <AppButton
                  label={`Import ${formatCount(preview.importedCount, 'card')}`}
                  isLoading={importFile.isPending}
                  onPress={() => importFile.mutate({document, options})}
                />
              }
            />
          </>
        )
      }>
      <ImportSummary fileName={document.name} preview={preview} />
      <ImportQuestions
        preview={preview}
        options={options}
        onChange={setOptions}
      />
      {preview.warnings.map(warning => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      <RejectedRowsSection rows={preview.rejectedRows} />
      <PreviewCardsSection preview={preview} />
      <ColumnsSection columns={preview.columns} />
    </Screen>
  );
}
