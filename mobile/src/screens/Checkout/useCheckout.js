import { useState } from 'react';
import { useCreateBooking } from '../../queries/bookings';
import { useQuote } from '../../queries/quotes';
import { useService } from '../../queries/services';

/** The order being put together, the server's quote for it, and `confirm`, which books at exactly that total. */
export function useCheckout({ serviceId, carId, mode, addressId, timing, slotId }, onBooked) {
  const [couponCode, setCouponCode] = useState(null);
  const [couponProblem, setCouponProblem] = useState(null);
  const [useRewards, setUseRewards] = useState(false);
  const order = { serviceId, carId, mode, couponCode, useRewards };
  const quote = useQuote(order);
  const booking = useCreateBooking();
  const service = useService(serviceId, carId);
  // What the service's page showed on the way here, if it did.
  const [labourSeen] = useState(service.data?.price ?? null);

  // A coupon can lapse after it was applied. It comes off with its reason, and the total is quoted again.
  function dropCoupon(error) {
    setCouponCode(null);
    setCouponProblem(error);
  }
  if (couponCode && quote.error?.field === 'couponCode') dropCoupon(quote.error);

  const changing = (set) => (value) => {
    booking.reset();
    setCouponProblem(null);
    set(value);
  };

  function confirm(details) {
    booking.mutate(
      { ...order, ...details, addressId, timing, slotId, expectedTotal: quote.data.total },
      {
        onSuccess: onBooked,
        onError(error) {
          if (error.field === 'couponCode') dropCoupon(error);
          if (error.code === 'price_changed') quote.refetch();
        },
      },
    );
  }

  return {
    order,
    service: service.data,
    quote,
    labourSeen,
    couponProblem,
    setCouponCode: changing(setCouponCode),
    setUseRewards: changing(setUseRewards),
    isPriced: quote.isSuccess && !quote.isFetching && !quote.isPlaceholderData,
    isBooking: booking.isPending,
    failure: booking.error ?? (quote.data && quote.error),
    confirm,
  };
}
