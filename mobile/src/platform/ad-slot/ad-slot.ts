export interface Ad {
  sponsor: string;
  text: string;
  imageUrl?: string;
  linkUrl: string;
}

export interface AdSlot {
  /** Resolves to null when there is no ad to show. Never rejects. */
  loadAd: () => Promise<Ad | null>;
}
