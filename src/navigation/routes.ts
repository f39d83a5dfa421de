import { createNavigationContainerRef, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SailingDetails } from '../core/api/types';
import type { CalendarDate } from '../core/dates/calendarDate';

export type TabParamList = {
  Cruises: undefined;
  Find: undefined;
  Saved: undefined;
  Checklist: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Without `cruiseId`, adds a cruise. */
  CruiseForm: { cruiseId?: string } | undefined;
  CruiseDetail: { cruiseId: string };
  /** Without `cruiseId`, uses the current cruise, and asks if there are several. */
  LogNight: { cruiseId?: string; date?: CalendarDate } | undefined;
  /** `scannedChartCode` shows that chart, with "Add certificate", in place of the cruise's own. */
  TierChart: { cruiseId?: string; scannedChartCode?: string };
  /** Compares the cruise's current tier with a higher one. */
  TierComparison: { cruiseId: string };
  AnnualStatus: { holderName: string | null } | undefined;
  ScanQr: { cruiseId?: string } | undefined;
  /** Without `cruiseId`, lists all certificates. */
  Certificates: { cruiseId?: string } | undefined;
  /** A saved certificate, or a scanned code that is not saved yet. */
  CertificateDetail: { certificateId: string } | { offerCode: string; cruiseId?: string };
  CertificateForm: { certificateId: string } | { offerCode?: string; cruiseId?: string };
  /** With `certificateId`, the offer is one that the player holds. `cruiseId` is the cruise whose chart is browsed. */
  BrowseSailings: { offerCode: string; certificateId?: string; cruiseId?: string };
  /** `bundleCode` is the bundle in which the player found the sailing. */
  SailingDetail: {
    sailing: SailingDetails;
    bundleCode?: string;
    certificateId?: string;
    cruiseId?: string;
  };
  SharedSailing: { sailingId: string };
  OfferPdf: { pdfUrl: string; title: string };
  StoredOffers: undefined;
  Privacy: undefined;
};

export type StackScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  RouteName
>;

/** For navigation that starts outside a screen, such as a notification tap or a link. */
export const navigationRef = createNavigationContainerRef<StackParamList>();

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParamList {}
  }
}
