export default {
  plate_invalid: { en: 'Enter a registration number such as KA01AB1234.', hi: 'KA01AB1234 जैसा रजिस्ट्रेशन नंबर लिखें।' },
};
