export default {
  city_exists: { en: '{{name}} is already in the list.', hi: '{{name}} पहले से सूची में है।' },
  coordinates_unclear: {
    en: 'Enter latitude, then longitude, such as 12.9716, 77.5946.',
    hi: 'पहले अक्षांश, फिर देशांतर लिखें, जैसे 12.9716, 77.5946।',
  },
  radius_unclear: { en: 'Enter a distance from 1 to 100 km.', hi: '1 से 100 कि.मी. के बीच की दूरी लिखें।' },
  gstin_invalid: {
    en: 'That isn’t a valid GSTIN. Check its 15 characters.',
    hi: 'यह GSTIN सही नहीं है। इसके 15 अक्षर जाँचें।',
  },
  date_unclear: { en: 'Choose a date.', hi: 'तारीख चुनें।' },
  date_passed: { en: 'That day has passed.', hi: 'वह दिन बीत चुका है।' },
  backdrop_unreadable: {
    en: 'That file isn’t GeoJSON. Save it as a GeoJSON feature collection.',
    hi: 'यह फ़ाइल GeoJSON नहीं है। इसे GeoJSON feature collection के रूप में सेव करें।',
  },
  backdrop_bad_feature: {
    en: 'Feature {{number}} has coordinates that aren’t longitude and latitude. Save the file in WGS 84.',
    hi: 'फ़ीचर {{number}} के निर्देशांक देशांतर और अक्षांश में नहीं हैं। फ़ाइल WGS 84 में सेव करें।',
  },
  backdrop_elsewhere: {
    en: 'Nothing in that file lies in {{name}}. Check the city, and that longitude comes first.',
    hi: 'इस फ़ाइल में कुछ भी {{name}} में नहीं आता। शहर जाँचें, और यह भी कि देशांतर पहले लिखा है।',
  },
  last_admin: {
    status: 409,
    en: 'The only admin can’t be removed. Add another admin first.',
    hi: 'अकेले एडमिन को हटाया नहीं जा सकता। पहले दूसरा एडमिन जोड़ें।',
  },
  admin_has_jobs: {
    status: 409,
    en: 'That account has a booking that is open or unpaid. Make it an admin once that is settled.',
    hi: 'इस खाते की एक बुकिंग अभी खुली है या उसका भुगतान बाकी है। वह निपटने के बाद इसे एडमिन बनाएँ।',
  },
  admin_is_mechanic: {
    en: 'That number belongs to a mechanic. An admin needs a number of their own.',
    hi: 'यह नंबर एक मैकेनिक का है। एडमिन के लिए अलग नंबर चाहिए।',
  },
  notice_city_open: {
    en: 'We now serve {{city}}. Choose it as your city to book.',
    hi: 'अब हम {{city}} में सेवा देते हैं। बुक करने के लिए इसे अपना शहर चुनें।',
  },
};
