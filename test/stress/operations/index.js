import { askQuestions, handleOpenThread, sendNotice } from './chat.js';
import { readFeed } from './feed.js';
import { editList } from './lists.js';
import { approveAbandonedPayment } from './payments.js';
import * as purchases from './purchases.js';
import { signIn } from './signIn.js';

/** Each operation's share of the workload, in percent. Most operations send several requests. */
const OPERATION_WEIGHTS = new Map([
  [purchases.bookTrip, 10],
  [purchases.payBalance, 3],
  [purchases.buySeats, 14],
  [purchases.bookExcursion, 8],
  [purchases.cancelExcursion, 4],
  [purchases.orderTaxFree, 6],
  [purchases.cancelTaxFreeOrder, 3],
  [purchases.cancelBooking, 1],
  [approveAbandonedPayment, 1],
  [readFeed, 6],
  [askQuestions, 16],
  [handleOpenThread, 6],
  [sendNotice, 1],
  [editList, 20],
  [signIn, 1],
]);

export const pickOperation = (random) =>
  random.weighted([...OPERATION_WEIGHTS.keys()], [...OPERATION_WEIGHTS.values()]);
