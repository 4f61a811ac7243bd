export default {
  company_phone_invalid: {
    en: 'Enter a mobile number, a landline with its STD code, or a toll-free number.',
    hi: 'मोबाइल नंबर, STD कोड के साथ लैंडलाइन, या टोल-फ़्री नंबर लिखें।',
  },
  email_invalid: { en: 'Enter an address such as help@example.com.', hi: 'help@example.com जैसा पता लिखें।' },
  upi_id_invalid: { en: 'Enter a UPI id such as business@bank.', hi: 'business@bank जैसी UPI आईडी लिखें।' },
};
