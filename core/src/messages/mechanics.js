export default {
  mechanic_not_verified: {
    status: 409,
    en: 'Only a verified mechanic can take jobs.',
    hi: 'सिर्फ़ सत्यापित मैकेनिक ही काम ले सकते हैं।',
  },
  name_is_verified: {
    en: 'Your name was checked against your ID. To change it, first send new documents from Availability.',
    hi: 'आपका नाम आपके पहचान पत्र से मिलाया गया है। बदलने के लिए पहले उपलब्धता से नए दस्तावेज़ भेजें।',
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
  upload_too_many_pixels: {
    en: 'A picture can be {{limit}} megapixels at most.',
    hi: 'तस्वीर ज़्यादा से ज़्यादा {{limit}} मेगापिक्सल की हो सकती है।',
  },
  upload_not_picture: { en: 'Use a picture here, not a PDF.', hi: 'यहाँ PDF नहीं, तस्वीर लगाएँ।' },
  upload_in_use: {
    en: 'That file is already used for something else. Upload it again.',
    hi: 'यह फ़ाइल कहीं और इस्तेमाल हो चुकी है। इसे फिर से अपलोड करें।',
  },
  upload_too_many: {
    status: 429,
    en: 'You have uploaded too many files without using them. They are cleared after three days.',
    hi: 'आपने बहुत सी फ़ाइलें अपलोड कीं जो इस्तेमाल नहीं हुईं। वे तीन दिन बाद हटा दी जाती हैं।',
  },
  application_during_job: {
    status: 409,
    en: 'Finish your current job before sending new documents.',
    hi: 'नए दस्तावेज़ भेजने से पहले अपना मौजूदा काम पूरा करें।',
  },
  application_changed: {
    status: 409,
    en: 'New documents have just come in. Look at them before deciding.',
    hi: 'अभी नए दस्तावेज़ आए हैं। फ़ैसले से पहले उन्हें देख लें।',
  },
  applicant_has_booking: {
    status: 409,
    en: 'Their own booking {{reference}} must be closed and paid before they can become a mechanic.',
    hi: 'मैकेनिक बनने से पहले इनकी अपनी बुकिंग {{reference}} का बंद होना और पूरा भुगतान ज़रूरी है।',
  },
  applicant_is_admin: {
    status: 409,
    en: 'An admin can’t also be a mechanic.',
    hi: 'एडमिन साथ में मैकेनिक नहीं हो सकते।',
  },
  licence_already_expired: {
    en: 'That date has passed. A mechanic needs a licence that still holds.',
    hi: 'यह तारीख निकल चुकी है। मैकेनिक के पास वैध लाइसेंस होना चाहिए।',
  },
  off_duty: { status: 409, en: 'You are off duty.', hi: 'आप ड्यूटी पर नहीं हैं।' },
  not_tracking: {
    status: 409,
    en: 'Your location is shared only from setting off until the job ends.',
    hi: 'आपकी लोकेशन सिर्फ़ निकलने से काम खत्म होने तक साझा होती है।',
  },
  notice_application_approved: {
    en: 'You are now a verified mechanic. Go on duty to get jobs.',
    hi: 'अब आप सत्यापित मैकेनिक हैं। काम पाने के लिए ड्यूटी शुरू करें।',
  },
  notice_application_rejected: {
    en: 'Your application was not approved. {{reason}}',
    hi: 'आपका आवेदन मंज़ूर नहीं हुआ। {{reason}}',
  },
  notice_suspended: { en: 'Your work is suspended: {{reason}}', hi: 'आपका काम रोका गया है: {{reason}}' },
  notice_reinstated: { en: 'Your suspension has been lifted.', hi: 'आपके काम पर लगी रोक हटा ली गई है।' },
};
