import AsyncStorage from '@react-native-async-storage/async-storage';

import { failure, UNREACHABLE } from '../src/api/client';
import { files } from '../src/device/files';
import { notifications } from '../src/device/notifications';
import { createStore } from '../src/store';
import { restoreStore } from '../src/store/launch';
import { purchaseBegun } from '../src/store/payment/slice';
import { settleAttempt, submitPayment } from '../src/store/payment/thunks';
import { createMemorySecrets } from './support/secrets';

const PURCHASE = { account: null, order: { purpose: 'excursion', participants: 2 }, total: 900 };
const OTHER_PURCHASE = { ...PURCHASE, order: { purpose: 'excursion', participants: 1 } };

let payments;
let store;

const getPurchase = () => store.getState().purchase;
const getSentKeys = () => payments.pay.mock.calls.map(([_payer, key]) => key);

beforeEach(async () => {
  await AsyncStorage.clear();
  payments = {
    pay: jest.fn().mockRejectedValue(failure({ code: UNREACHABLE })),
    lookUp: jest.fn().mockRejectedValue(failure({ code: 'not_found', status: 404 })),
  };
  store = createStore({ payments, files, notifications, secrets: createMemorySecrets() });
  await store.dispatch(restoreStore());
  store.dispatch(purchaseBegun(PURCHASE));
});

async function submitAndLookUp(amount = PURCHASE.total) {
  await store.dispatch(submitPayment(amount));
  await store.dispatch(settleAttempt('lookUp'));
}

test('a response with no payment status is not taken for a success', async () => {
  payments.pay.mockResolvedValue({ portal: 'Hotel Wi-Fi' });

  await store.dispatch(submitPayment(PURCHASE.total));

  expect(getPurchase()).toMatchObject({ paid: null, attempt: { state: 'open' } });
});

test('a 401 from the lookup does not claim that nothing was charged', async () => {
  payments.lookUp.mockRejectedValue(failure({ code: 'signed_out', status: 401 }));

  await submitAndLookUp();

  expect(getPurchase()).toMatchObject({ problem: null, refusal: { code: 'signed_out' } });
});

test('an unsent payment keeps its idempotency key when the same purchase is begun again', async () => {
  await submitAndLookUp();

  store.dispatch(purchaseBegun({ ...PURCHASE }));
  await store.dispatch(submitPayment(PURCHASE.total));

  const [firstKey, secondKey] = getSentKeys();
  expect(secondKey).toBe(firstKey);
});

test('an unsent payment keeps its idempotency key when its retry is rate limited', async () => {
  await submitAndLookUp();
  payments.pay.mockRejectedValue(failure({ code: 'too_many_requests', status: 429 }));

  await store.dispatch(submitPayment(PURCHASE.total));

  expect(getPurchase().attempt).toMatchObject({ key: getSentKeys()[0], state: 'unsent' });
});

test('another purchase gets a new idempotency key', async () => {
  await submitAndLookUp();

  store.dispatch(purchaseBegun(OTHER_PURCHASE));
  await store.dispatch(submitPayment(OTHER_PURCHASE.total));

  expect(new Set(getSentKeys()).size).toBe(2);
});

test('a payment that arrives late is shown with its own amount, not that of the retry', async () => {
  await submitAndLookUp(200);
  payments.pay.mockRejectedValue(failure({ code: 'key_reused', status: 422 }));
  payments.lookUp.mockResolvedValue({ status: 'succeeded' });

  await submitAndLookUp(900);

  expect(getPurchase().paid.amount).toBe(200);
});

test('a payment whose idempotency key cannot be saved is not sent', async () => {
  const rejectWrite = () => Promise.reject(new Error('database or disk is full'));

  await AsyncStorage.multiSet.withImplementation(rejectWrite, () =>
    store.dispatch(submitPayment(PURCHASE.total)),
  );

  expect(payments.pay).not.toHaveBeenCalled();
  expect(getPurchase().problem).toEqual({ code: 'not_saved' });
});
