// The app store's checkout. The server verifies a receipt before it changes
// anyone's tier, so nothing here is trusted.

export interface StorePlan {
  id: string;
  /** As the store words it, such as "€3.99". */
  price: string;
  period: 'month' | 'year';
}

export type StoreAnswer =
  | { status: 'active'; receipt: string }
  | { status: 'cancelled' | 'refused' | 'none' };

/** Every call rejects when the store cannot be reached. */
export interface BillingGateway {
  /** Empty when purchases are unavailable. */
  getPlans(): Promise<StorePlan[]>;
  purchase(planId: string): Promise<StoreAnswer>;
  restore(): Promise<StoreAnswer>;
  status(): Promise<StoreAnswer>;
}
