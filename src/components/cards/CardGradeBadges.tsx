import type {ReactElement} from 'react';
import type {CollectionCard} from '../../services/replica/collectionQuery';
import {GradeBadge} from '../shared';

/** The app's latest grade and the grade on the card's slab, where they exist. */
export function CardGradeBadges({
  card: {latestGrade, slab},
}: {
  card: CollectionCard;
}): ReactElement {
  return (
    <>
      {latestGrade !== null && <GradeBadge grade={latestGrade} />}
      {slab?.grade ? (
        <GradeBadge grade={slab.grade} prefix={`${slab.company} `} />
      ) : null}
    </>
  );
}
