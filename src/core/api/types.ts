import type { components } from './schema';

type Schemas = components['schemas'];

export type BundleOffer = Schemas['BundleOffer'];
export type Offer = Schemas['Offer'];
export type OfferBundle = Schemas['OfferBundle'];
export type OfferChart = Schemas['OfferChart'];
export type OfferChartSummary = Schemas['OfferChartSummary'];
export type Program = Schemas['Program'];
export type Reward = Schemas['Reward'];
export type Sailing = Schemas['Sailing'];
export type SailingDetails = Schemas['SailingDetails'];
export type ScreenName = Schemas['ScreenName'];
export type ScreenView = Schemas['ScreenView'];
export type Ship = Schemas['Ship'];
export type StatusLevel = Schemas['StatusLevel'];
export type Tier = Schemas['Tier'];
