import type {AnalysisKind, BoundingBox, CardSide} from '@mintgauge/core';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

export type TabRoutes = {
  Scan: undefined;
  Collection: undefined;
  Account: undefined;
};

export type ViewerOverlay = 'none' | 'centering' | 'defects';

/** What the Viewer shows on opening. */
export type ViewerTarget = {
  side: CardSide;
  overlay?: ViewerOverlay;
  /** The index in the report's `defects` to zoom to. */
  defectIndex?: number;
  /** The region of the side's image to zoom to. */
  region?: BoundingBox;
};

export type StackRoutes = {
  SignIn: undefined;
  PasswordReset: {email: string};
  /** Signs an anonymous user in to an existing account. */
  AccountSignIn: undefined;
  Paywall: undefined;
  Support: undefined;
  Legal: {documentName: 'privacy' | 'terms'};
  DeleteAccount: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Capture: {
    kind: AnalysisKind;
    /** An existing card to scan again. */
    cardId?: string;
    /** A stored front to reuse, so that only the back is photographed. */
    frontImageId?: string;
  };
  Analyzing: {jobId: string};
  Result: {
    cardId: string;
    /** The report that this scan produced; the card's newest report when omitted. */
    reportId?: string;
    /** True when the scan added a report to an existing card. */
    isRegrade?: boolean;
    /** On a regrade whose photos show another card, that card's name. */
    mismatchedSubjectName?: string;
  };
  /** A batch exists from its first job. A grade always has backs. */
  BatchCapture: {batchId: string; kind: AnalysisKind; hasBacks: boolean};
  BatchReview: {batchId: string};
  CardDetail: {cardId: string};
  Import: undefined;
  Portfolio: undefined;
  EditIdentification: {cardId: string};
  AdjustCentering: {cardId: string; reportId: string};
  Viewer: ViewerTarget & {
    cardId: string;
    /** The report whose images and marks to show; the card's own images when omitted. */
    reportId?: string;
  };
};

export type StackScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

export type TabScreenProps<Name extends keyof TabRoutes> = CompositeScreenProps<
  BottomTabScreenProps<TabRoutes, Name>,
  StackScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
