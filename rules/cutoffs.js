// Instants in ms. A leg's cut-offs count from its scheduled time, so a delay reopens nothing.
import { HOUR, msOf } from './dates.js';

export const seatsCloseAt = (leg) => msOf(leg.scheduled_dep) - 24 * HOUR;

export const taxFreeClosesAt = (leg) => msOf(leg.scheduled_dep) - 48 * HOUR;

export const excursionRefundEndsAt = (outing) => msOf(outing.starts_at) - 24 * HOUR;

export const isOpen = (closesAt, now) => msOf(now) < closesAt;
