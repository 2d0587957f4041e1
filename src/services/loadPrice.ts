import type {Card, PriceResponse} from '@mintgauge/core';
import {UnreachableError} from './api/errors';
import {fetchPrice} from './api/priceApi';
import type {CollectionRepository} from './replica/CollectionRepository';
import type {UserServices} from './userServices';

function isCurrentPrice(price: PriceResponse | null, card: Card): boolean {
  return (
    price?.status === 'ok' &&
    price.takenAt === card.valuedAt &&
    price.median === card.estimatedValue
  );
}

/** Returns the last reply if it is still current, or else the latest snapshot, which has no comparables. */
async function findOfflinePrice(
  repository: CollectionRepository,
  card: Card,
): Promise<PriceResponse | null> {
  const storedPrice = await repository.findPrice(card.id);
  if (isCurrentPrice(storedPrice, card)) {
    return storedPrice;
  }
  const snapshot = (await repository.listPriceSnapshots(card.id)).pop();
  return snapshot ? {...snapshot, status: 'ok', comparables: []} : null;
}

/** Returns the card's price from the server, or from the replica when the server is unreachable. */
export async function loadPrice(
  {api, repository, syncService}: UserServices,
  card: Card,
  isOnline: boolean,
): Promise<PriceResponse> {
  const offlinePrice = await findOfflinePrice(repository, card);
  if (offlinePrice && !isOnline) {
    return offlinePrice;
  }
  try {
    const price = await fetchPrice(api, card.id);
    await repository.storePrice(card.id, price);
    if (price.status === 'ok' && !isCurrentPrice(price, card)) {
      void syncService.requestSync();
    }
    return price;
  } catch (error) {
    if (offlinePrice && error instanceof UnreachableError) {
      return offlinePrice;
    }
    throw error;
  }
}
