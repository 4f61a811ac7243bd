export default {
  mechanic_not_verified: {
    status: 409,
    en: 'Only a verified mechanic can take jobs.',
    hi: 'सिर्फ़ सत्यापित मैकेनिक ही काम ले सकते हैं।',
  },
  upload_empty: { en: 'That file is empty.', hi: 'यह फ़ाइल खाली है।' },
  upload_wrong_type: {
    en: 'Use a JPEG, PNG or WebP picture, or a PDF.',
    hi: 'JPEG, PNG या WebP तस्वीर, या PDF चुनें।',
  },
  upload_heic: {
    en: 'We can’t read HEIC pictures. Save it as a JPEG, or take the photo in the app.',
    hi: 'हम HEIC तस्वीरें नहीं पढ़ सकते। इसे JPEG में सहेजें, या ऐप से फ़ोटो लें।',
  },
  upload_damaged: {
    en: 'That file is damaged or cut short. Try another copy.',
    hi: 'यह फ़ाइल खराब या अधूरी है। दूसरी कॉपी आज़माएँ।',
  },
  upload_too_large: {
    status: 413,
    en: 'A file can be {{limit}} MB at most.',
    hi: 'फ़ाइल ज़्यादा से ज़्यादा {{limit}} MB की हो सकती है।',
  },
  upload_too_many_pixels: {
    en: 'A picture can be {{limit}} megapixels at most.',
    hi: 'तस्वीर ज़्यादा से ज़्यादा {{limit}} मेगापिक्सल की हो सकती है।',
  },
  upload_not_picture: { en: 'Use a picture here, not a PDF.', hi: 'यहाँ PDF नहीं, तस्वीर लगाएँ।' },
};
