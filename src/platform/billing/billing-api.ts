import type { Product, Receipt } from "@/types/api";

/** An app store's billing. A receipt gives nothing until the backend has verified it. */
export interface Billing {
  /** True when no money changes hands; the Store screen then says so. */
  isStandIn: boolean;
  purchase(product: Product): Promise<Receipt>;
  /** The store account's latest purchase of each product, running or not. */
  restore(): Promise<Receipt[]>;
  /** The purchases that are running now. */
  getEntitlements(): Promise<Receipt[]>;
}
