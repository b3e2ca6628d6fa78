import type { NativeOffer, NativePurchase, Spec } from '../../src/native/phone/specs/NativeBilling';

type PurchaseListener = (purchase: NativePurchase) => void | Promise<void>;

/** Stands in for the Turbo Native Module. Tests assign the lists that the store returns. */
export class FakeNativeBilling implements Spec {
  offers: NativeOffer[] = [];
  purchases: NativePurchase[] = [];
  unfinishedPurchases: NativePurchase[] = [];
  private readonly listeners = new Set<PurchaseListener>();

  connect = jest.fn(() => Promise.resolve());
  listOffers = jest.fn((productIds: string[]) =>
    Promise.resolve(this.offers.filter(offer => productIds.includes(offer.productId)))
  );
  purchase = jest.fn((): Promise<NativePurchase | null> => Promise.resolve(null));
  listPurchases = jest.fn(() => Promise.resolve(this.purchases));
  listUnfinishedPurchases = jest.fn(() => Promise.resolve(this.unfinishedPurchases));
  finishPurchase = jest.fn(() => Promise.resolve());
  syncPurchases = jest.fn(() => Promise.resolve());
  showManageSubscriptions = jest.fn(() => Promise.resolve());

  onPurchaseUpdated = (listener: PurchaseListener) => {
    this.listeners.add(listener);
    const remove = () => void this.listeners.delete(listener);
    return { remove } as ReturnType<Spec['onPurchaseUpdated']>;
  };

  emitPurchase(purchase: NativePurchase): void {
    this.listeners.forEach(listener => void listener(purchase));
  }
}
