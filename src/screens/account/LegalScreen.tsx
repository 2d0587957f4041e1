import type {ReactElement} from 'react';
import {LEGAL_DOCUMENTS} from '../../components/account/legalDocuments';
import {AppText, Screen, ScreenHeader, Section} from '../../components/shared';
import type {StackScreenProps} from '../../navigation/routes';

export function LegalScreen({
  navigation,
  route,
}: StackScreenProps<'Legal'>): ReactElement {
  const {title, summary, sections} = LEGAL_DOCUMENTS[route.params.documentName];
  return (
    <Screen
      header={
        <ScreenHeader title={title} onBack={() => navigation.goBack()} />
      }>
      <AppText variant="title">{summary}</AppText>
      {sections.map(({heading, paragraphs}) => (
        <Section key={heading} title={heading}>
          {paragraphs.map(paragraph => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Section>
      ))}
    </Screen>
  );
}
