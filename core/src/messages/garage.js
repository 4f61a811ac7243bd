export default {
  plate_invalid: { en: 'Enter a registration number such as KA01AB1234.', hi: 'KA01AB1234 जैसा रजिस्ट्रेशन नंबर लिखें।' },
  plate_taken: { en: '{{regNo}} is already in your garage.', hi: '{{regNo}} पहले से आपके गैराज में है।' },
  year_invalid: { en: 'Enter the year of make, such as 2019.', hi: 'बनने का साल लिखें, जैसे 2019।' },
  car_class_required: {
    en: 'We don’t list this model yet. Choose its type, and we’ll check it.',
    hi: 'यह मॉडल अभी हमारी सूची में नहीं है। इसका प्रकार चुनें, हम जाँच लेंगे।',
  },
  garage_full: {
    en: 'A garage holds at most {{limit}} cars. Delete one first.',
    hi: 'गैराज में ज़्यादा से ज़्यादा {{limit}} कारें रह सकती हैं। पहले एक हटाएँ।',
  },
  too_many_addresses: {
    en: 'You can save at most {{limit}} addresses. Delete one under Account first.',
    hi: 'ज़्यादा से ज़्यादा {{limit}} पते सहेजे जा सकते हैं। पहले खाते में जाकर एक हटाएँ।',
  },
  car_has_open_booking: {
    status: 409,
    en: 'This car has an open booking. You can delete it once that is completed or cancelled.',
    hi: 'इस कार की एक बुकिंग चालू है। उसके पूरी या रद्द होने के बाद आप इसे हटा सकते हैं।',
  },
  odometer_lower: {
    status: 409,
    en: 'This doesn’t fit the reading of {{km}} km on {{at, date}}, as an odometer only goes up. Is it a correction?',
    hi: 'यह {{at, date}} की {{km}} किमी की रीडिंग से मेल नहीं खाती, क्योंकि ओडोमीटर सिर्फ़ बढ़ता है। क्या यह सुधार है?',
  },
  odometer_future: { en: 'A reading can’t be dated in the future.', hi: 'रीडिंग की तारीख आगे की नहीं हो सकती।' },
  odometer_before_car: {
    en: 'This date is before the car was made.',
    hi: 'यह तारीख कार बनने से पहले की है।',
  },
  reading_decided: {
    status: 409,
    en: 'This reading is no longer waiting for your answer.',
    hi: 'यह रीडिंग अब आपके जवाब का इंतज़ार नहीं कर रही।',
  },
  notice_odometer_lower: {
    en: 'The mechanic read {{km}} km on your {{car}}, lower than your last reading. Please confirm it in your garage.',
    hi: 'मैकेनिक ने आपकी {{car}} पर {{km}} किमी पढ़ा, जो पिछली रीडिंग से कम है। कृपया गैराज में इसकी पुष्टि करें।',
  },
};
