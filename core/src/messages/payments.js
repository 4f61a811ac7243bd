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
  coupon_code_invalid: {
    en: 'Use only letters, digits and dashes, with no spaces.',
    hi: 'केवल अंग्रेज़ी अक्षर, अंक और डैश लिखें, खाली जगह नहीं।',
  },
  coupon_code_taken: { en: 'Another coupon already has this code.', hi: 'यह कोड किसी और कूपन का है।' },
  coupon_percent_invalid: { en: 'Enter a whole percentage from 1 to 100.', hi: '1 से 100 तक का पूरा प्रतिशत लिखें।' },
  coupon_ends_before_start: {
    en: 'The last day can’t be before the first.',
    hi: 'आखिरी दिन पहले दिन से पहले नहीं हो सकता।',
  },
  amount_beyond_any_bill: {
    en: 'That is more than any bill can be. Check the amount.',
    hi: 'कोई भी बिल इतना नहीं हो सकता। रकम जाँचें।',
  },
  amount_zero: { en: 'Enter an amount above zero.', hi: 'शून्य से बड़ी रकम लिखें।' },
  too_many_orders: {
    status: 429,
    en: 'This booking has had too many payment attempts. Pay the mechanic, or contact support.',
    hi: 'इस बुकिंग पर भुगतान की बहुत कोशिशें हो चुकी हैं। मैकेनिक को भुगतान करें या सहायता से संपर्क करें।',
  },
  cash_too_early: {
    status: 409,
    en: 'Complete the job before recording its payment.',
    hi: 'भुगतान दर्ज करने से पहले काम पूरा करें।',
  },
  payment_closed: { status: 409, en: 'This payment has already been decided.', hi: 'इस भुगतान पर फ़ैसला हो चुका है।' },
  payment_is_online: {
    status: 409,
    en: 'Only the bank’s reference can settle an online payment.',
    hi: 'ऑनलाइन भुगतान की पुष्टि केवल बैंक के रेफ़रेंस से होती है।',
  },
  payment_is_cash: {
    status: 409,
    en: 'This was paid to the mechanic, so it has no bank reference.',
    hi: 'यह भुगतान मैकेनिक को हुआ था, इसलिए इसका बैंक रेफ़रेंस नहीं है।',
  },
  bad_signature: {
    status: 401,
    en: 'The notice’s signature is missing or wrong.',
    hi: 'सूचना का हस्ताक्षर गायब या गलत है।',
  },
  bank_reference_invalid: {
    en: 'A bank reference has 12 digits for UPI, 16 characters for NEFT or 22 for RTGS.',
    hi: 'बैंक रेफ़रेंस में UPI के लिए 12 अंक, NEFT के लिए 16 और RTGS के लिए 22 अक्षर होते हैं।',
  },
  bank_reference_used: {
    status: 409,
    en: 'This bank reference is already matched to a payment.',
    hi: 'यह बैंक रेफ़रेंस पहले ही एक भुगतान से मिलाया जा चुका है।',
  },
  refund_too_high: {
    en: 'At most {{limit, money}} can be refunded on this booking.',
    hi: 'इस बुकिंग पर अधिकतम {{limit, money}} लौटाए जा सकते हैं।',
  },
  cash_part_too_high: {
    en: 'A part must be less than the {{limit, money}} that was recorded.',
    hi: 'हिस्सा दर्ज किए गए {{limit, money}} से कम होना चाहिए।',
  },
  receipt_too_high: {
    en: 'Only {{limit, money}} is due on this booking.',
    hi: 'इस बुकिंग पर सिर्फ़ {{limit, money}} बकाया हैं।',
  },
  credit_too_high: {
    en: 'At most {{limit, money}} can be taken off this booking.',
    hi: 'इस बुकिंग से अधिकतम {{limit, money}} घटाए जा सकते हैं।',
  },
  refund_transferred: {
    status: 409,
    en: 'This refund’s transfer is already recorded.',
    hi: 'इस रिफ़ंड का ट्रांसफ़र पहले ही दर्ज है।',
  },
  job_not_started: {
    status: 409,
    en: 'Only a job that is under way with the car can be closed. Cancel it instead.',
    hi: 'केवल वही काम बंद हो सकता है जो कार पर चल रहा हो। इसे रद्द करें।',
  },
  invoice_not_issued: {
    status: 409,
    en: 'The invoice is issued when the job is completed.',
    hi: 'इनवॉइस काम पूरा होने पर बनता है।',
  },
  export_range: {
    en: 'Choose a last day on or after the first, at most a year later.',
    hi: 'आखिरी दिन पहले दिन के बाद का चुनें, अधिकतम एक साल तक।',
  },
  rating_too_early: {
    status: 409,
    en: 'You can rate the service once it is completed.',
    hi: 'काम पूरा होने के बाद आप रेटिंग दे सकते हैं।',
  },
  already_rated: { status: 409, en: 'You have already rated this service.', hi: 'आप इस सर्विस को रेटिंग दे चुके हैं।' },
  notice_cash_recorded: {
    en: 'Your mechanic recorded {{amount, money}} from you. Please confirm it.',
    hi: 'मैकेनिक ने आपसे {{amount, money}} मिलना दर्ज किया है। कृपया पुष्टि करें।',
  },
  notice_cash_confirmed: {
    en: 'The {{amount, money}} that you collected for {{service}} is confirmed.',
    hi: '{{service}} के {{amount, money}} मिलने की पुष्टि हो गई है।',
  },
  notice_cash_disputed: {
    en: 'The owner disputes the {{amount, money}} for {{service}}. Operations will check it.',
    hi: 'मालिक ने {{service}} के {{amount, money}} पर आपत्ति की है। ऑपरेशंस टीम जाँच करेगी।',
  },
  notice_cash_part_paid: {
    en: 'Only {{amount, money}} of what was recorded for {{service}} was found to have been paid.',
    hi: 'जाँच में पाया गया कि {{service}} के लिए दर्ज रकम में से सिर्फ़ {{amount, money}} का भुगतान हुआ था।',
  },
  notice_cash_rejected: {
    en: 'The {{amount, money}} recorded for {{service}} was found not to have been paid.',
    hi: 'जाँच में पाया गया कि {{service}} के लिए दर्ज {{amount, money}} का भुगतान नहीं हुआ था।',
  },
  notice_payment_received: {
    en: 'We received {{amount, money}} for your {{service}}.',
    hi: 'आपकी {{service}} के लिए हमें {{amount, money}} मिल गए हैं।',
  },
  notice_payment_failed: {
    en: 'Your payment of {{amount, money}} did not go through.',
    hi: 'आपका {{amount, money}} का भुगतान नहीं हो पाया।',
  },
  notice_job_closed: {
    en: 'Operations closed the {{service}} job.',
    hi: 'ऑपरेशंस टीम ने {{service}} का काम बंद कर दिया है।',
  },
  notice_credit_given: {
    en: 'We took {{amount, money}} off your {{service}}.',
    hi: 'हमने आपकी {{service}} से {{amount, money}} घटा दिए हैं।',
  },
  notice_refund_owed: {
    en: 'We will refund {{amount, money}} for your {{service}}.',
    hi: 'हम आपकी {{service}} के {{amount, money}} लौटाएँगे।',
  },
  notice_refund_sent: {
    en: 'Your refund of {{amount, money}} has been sent.',
    hi: 'आपका {{amount, money}} का रिफ़ंड भेज दिया गया है।',
  },
  notice_referral_earned: {
    en: 'You earned {{amount, money}} in referral rewards.',
    hi: 'आपको रेफ़रल के {{amount, money}} मिले हैं।',
  },
  notice_referral_reversed: {
    en: 'A referral reward of {{amount, money}} was taken back, because its booking was refunded.',
    hi: 'बुकिंग रिफ़ंड होने के कारण {{amount, money}} का रेफ़रल इनाम वापस लिया गया है।',
  },
};
