import { createEmitter } from '../utils/createEmitter';
import { normalizeErrors } from './normalizeErrors';
import { subscribeToNativeEvents } from './subscribeToNativeEvents';

const EVENT_NAMES = ['transactionUpdated'];

export function createBilling(nativeModule) {
  const { addListener, emitEvent } = createEmitter(EVENT_NAMES);
  subscribeToNativeEvents({
    nativeModule,
    moduleName: 'SottoBilling',
    eventNames: EVENT_NAMES,
    onEvent: emitEvent,
  });

  const methods = normalizeErrors({
    getProducts: productIds => nativeModule.getProducts(productIds),
    buyProduct: productId => nativeModule.buyProduct(productId),
    getUnfinishedTransactions: () => nativeModule.getUnfinishedTransactions(),
    finishTransaction: transactionId =>
      nativeModule.finishTransaction(transactionId),
  });

  return { ...methods, addListener };
}
