import { useAction, usePagedQuery } from './base';

const couponsKey = ['coupons'];

const isoTime = (time) => new Date(time).toISOString();

/** Those that this customer can use today. Booking and cancelling change that, so it is always asked again. */
export const useCoupons = () => usePagedQuery({ queryKey: [...couponsKey, 'usable'], url: '/coupons', staleTime: 0 });

export const useAllCoupons = () => usePagedQuery({ queryKey: [...couponsKey, 'all'], url: '/admin/coupons' });

/** `mutate(newCouponForm's value)` */
export const useCreateCoupon = () =>
  useAction({
    request: (coupon) => ({
      method: 'post',
      url: '/admin/coupons',
      data: { ...coupon, validFrom: isoTime(coupon.validFrom), validTo: isoTime(coupon.validTo) },
    }),
    invalidates: [couponsKey],
  });

/** `mutate({reason})` */
export const useExpireCoupon = ({ id }) =>
  useAction({
    request: (data) => ({ method: 'post', url: `/admin/coupons/${id}/expire`, data }),
    invalidates: [couponsKey],
  });
