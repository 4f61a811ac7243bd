import { useAction } from './base';
import { bookingsKey, useKeepBooking } from './bookings';
import { jobsKey } from './jobs';

const useBookingAction = (request) =>
  useAction({ request, onSuccess: useKeepBooking(), invalidates: [bookingsKey, jobsKey] });

export const useTickInclusion = (bookingId, position) =>
  useBookingAction((done) => ({ method: 'put', url: `/bookings/${bookingId}/checklist/${position}`, data: { done } }));

export const useBringCarBack = (bookingId) =>
  useBookingAction((data) => ({ method: 'post', url: `/bookings/${bookingId}/return`, data }));

/** `mutate(reason)`. Only an admin needs one. */
export const useConfirmCarBack = (bookingId) =>
  useBookingAction((reason) => ({ method: 'post', url: `/bookings/${bookingId}/return/confirm`, data: { reason } }));

export const useWaiveHandover = (bookingId) =>
  useBookingAction((reason) => ({
    method: 'post',
    url: `/admin/bookings/${bookingId}/waive-handover`,
    data: { reason },
  }));
