import {CREDIT_PERIOD_DAYS, HOURLY_LOOKUP_LIMIT} from '@mintgauge/core';
import type {StackRoutes} from '../../navigation/routes';
import {RENEWAL_TERMS} from '../paywall/purchaseText';

interface LegalDocument {
  title: string;
  summary: string;
  sections: {heading: string; paragraphs: string[]}[];
}

export const LEGAL_DOCUMENTS: Record<
  StackRoutes['Legal']['documentName'],
  LegalDocument
> = {
  privacy: {
    title: 'Privacy',
    summary:
      "Your photos and your collection are yours. We don't sell them, show ads or track you.",
    sections: [
      {
        heading: 'What we keep',
        paragraphs: [
          'Your cards, reports, notes, folders and values; your plan; your messages to support; and your e-mail address, if you link one. Your password is stored only as a one-way hash.',
        ],
      },
      {
        heading: 'Your photos',
        paragraphs: [
          "Photos are analyzed on Mintgauge's own servers, and only your account can open them. Location and camera details are removed before a photo is stored.",
          'The original photo is deleted after 7 days. The straightened picture of the card stays until you delete the card.',
        ],
      },
      {
        heading: 'What others receive',
        paragraphs: [
          "To find prices we send eBay a card's description, such as its name, set and number. eBay gets no photo and nothing about you. Listings open on eBay's own site.",
          'Apple or Google takes your payment. We see the receipt, never your payment details.',
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: [
          'You can export your collection or delete your account at any time, from Account. Deleting removes your records at once and your photos within 30 days.',
          "We keep only the store's record of a subscription, with nothing that names you, so that you can restore it. Messages that already reached support stay in its mailbox; ask, and we'll delete them.",
        ],
      },
    ],
  },
  terms: {
    title: 'Terms of use',
    summary: 'By using Mintgauge you agree to these terms.',
    sections: [
      {
        heading: 'Grades and values',
        paragraphs: [
          "A Mintgauge grade is an estimate measured from your photos. It doesn't prove that a card is genuine, and a professional grader may decide differently.",
          "Values come from sellers' asking prices on eBay. They aren't offers or financial advice. Listings belong to eBay and its sellers, and are shown for your own use only.",
        ],
      },
      {
        heading: 'Plans and credits',
        paragraphs: [
          `A full grade uses one credit, and a failed one uses none. Credits refresh every ${CREDIT_PERIOD_DAYS} days and don't carry over.`,
          `An upgrade starts a new ${CREDIT_PERIOD_DAYS} days at once, and the grades you've already used count towards it. A downgrade or cancellation takes effect when your credits next refresh after the time you've paid for.`,
          RENEWAL_TERMS,
          "The store handles refunds. Deleting the app or your account doesn't cancel a subscription.",
        ],
      },
      {
        heading: 'Your account',
        paragraphs: [
          "An account with no e-mail can be opened only on the phone that created it. We can't recover it after you sign out or remove the app.",
          'You keep all rights to your photos, and allow us to store and analyze them for you. Children should use Mintgauge with a parent.',
        ],
      },
      {
        heading: 'Fair use',
        paragraphs: [
          `Identifying and pricing have no quota, but are limited to ${HOURLY_LOOKUP_LIMIT} an hour to prevent abuse.`,
        ],
      },
    ],
  },
};
