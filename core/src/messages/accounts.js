export default {
  code_invalid: { en: 'Enter the 6-digit code.', hi: '6 अंकों का कोड लिखें।' },
  code_wrong: {
    en: 'That code isn’t right. Check the SMS and try again.',
    hi: 'यह कोड सही नहीं है। SMS देखकर फिर कोशिश करें।',
  },
  code_expired: { en: 'That code has expired. Ask for a new one.', hi: 'इस कोड का समय खत्म हो गया है। नया कोड मँगाएँ।' },
  name_required: { en: 'Tell us your name to finish signing up.', hi: 'साइन अप पूरा करने के लिए अपना नाम बताएँ।' },
  referral_unknown: {
    en: 'We don’t know that referral code. Check it, or leave it empty.',
    hi: 'यह रेफ़रल कोड हमें नहीं मिला। इसे जाँचें या खाली छोड़ दें।',
  },
  self_referral: { en: 'You can’t use your own referral code.', hi: 'आप अपना ही रेफ़रल कोड इस्तेमाल नहीं कर सकते।' },
};
