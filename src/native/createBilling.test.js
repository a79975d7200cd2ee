import { DeviceEventEmitter } from 'react-native';
import { createNativeModuleMock } from '../../test/contract/createNativeModuleMock';
import { createBilling } from './createBilling';

const TRANSACTION = {
  transactionId: '2000',
  productId: 'minutes_60',
  quantity: 1,
};

function createWrapper(methods) {
  return createBilling(createNativeModuleMock(methods));
}

it('resolves a purchase with its transaction, and leaves it unfinished', async () => {
  const outcome = { status: 'purchased', transaction: TRANSACTION };
  const finishTransaction = jest.fn();
  const billing = createWrapper({
    buyProduct: async () => outcome,
    finishTransaction,
  });
  await expect(billing.buyProduct('minutes_60')).resolves.toEqual(outcome);
  expect(finishTransaction).not.toHaveBeenCalled();
});

it('maps a store error to failed', async () => {
  const getProducts = jest
    .fn()
    .mockRejectedValue({ code: 'SERVICE_UNAVAILABLE' });
  await expect(
    createWrapper({ getProducts }).getProducts(['minutes_60']),
  ).rejects.toMatchObject({ code: 'failed' });
});

it('forwards the transactionUpdated event', () => {
  const listener = jest.fn();
  createWrapper().addListener('transactionUpdated', listener);
  DeviceEventEmitter.emit('SottoBilling.transactionUpdated', TRANSACTION);
  expect(listener.mock.calls).toEqual([[TRANSACTION]]);
});
