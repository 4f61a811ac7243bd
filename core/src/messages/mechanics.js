export default {
  mechanic_not_verified: {
    status: 409,
    en: 'Only a verified mechanic can take jobs.',
    hi: 'सिर्फ़ सत्यापित मैकेनिक ही काम ले सकते हैं।',
  },
};
