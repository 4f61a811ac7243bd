export default {
  coupon_unknown: { en: 'We don’t know that coupon code.', hi: 'यह कूपन कोड हमें नहीं मिला।' },
  coupon_inactive: { en: 'This coupon is no longer active.', hi: 'यह कूपन अब चालू नहीं है।' },
  coupon_not_started: { en: 'This coupon starts on {{from, date}}.', hi: 'यह कूपन {{from, date}} से शुरू होगा।' },
  coupon_expired: { en: 'This coupon ended on {{to, date}}.', hi: 'यह कूपन {{to, date}} को खत्म हो गया।' },
  coupon_used_up: { en: 'You have already used this coupon.', hi: 'आप यह कूपन पहले ही इस्तेमाल कर चुके हैं।' },
  coupon_min_order: {
    en: 'Add {{shortfall, money}} more to use this coupon.',
    hi: 'यह कूपन लगाने के लिए {{shortfall, money}} और जोड़ें।',
  },
  nothing_due: { status: 409, en: 'Nothing is due on this booking.', hi: 'इस बुकिंग पर कुछ बकाया नहीं है।' },
};
