export default {
  items_pending: {
    status: 409,
    en: 'Some parts or extra work still await the owner’s decision.',
    hi: 'कुछ पार्ट या अतिरिक्त काम पर मालिक का फ़ैसला बाकी है।',
  },
  item_changed: {
    status: 409,
    en: 'This item has just changed. Look at it again.',
    hi: 'यह आइटम अभी-अभी बदला है। इसे फिर से देखें।',
  },
  item_decided: {
    status: 409,
    en: 'This item is already decided, and a decision is final.',
    hi: 'इस आइटम पर फ़ैसला हो चुका है, और फ़ैसला बदलता नहीं है।',
  },
  item_not_approved: {
    status: 409,
    en: 'Only an approved item can be marked as not fitted.',
    hi: 'सिर्फ़ मंज़ूर आइटम को ही “नहीं लगाया” कर सकते हैं।',
  },
  items_closed: {
    status: 409,
    en: 'Parts and extra work can be changed only from arrival until the job is completed.',
    hi: 'पार्ट और अतिरिक्त काम सिर्फ़ पहुँचने से लेकर काम पूरा होने तक बदले जा सकते हैं।',
  },
  too_many_items: {
    en: 'A job can hold {{limit}} items, counting declined and withdrawn ones. Further work needs a new booking.',
    hi: 'एक काम में, नामंज़ूर और वापस लिए आइटम मिलाकर, {{limit}} आइटम हो सकते हैं। और काम के लिए नई बुकिंग चाहिए।',
  },
  too_many_versions: {
    en: 'This item has had {{limit}} versions. Withdraw it and propose it afresh.',
    hi: 'यह आइटम {{limit}} बार लिखा जा चुका है। इसे वापस लेकर नए सिरे से भेजें।',
  },
  price_reason_required: {
    en: 'This is {{excess, money}} above the price book. Tell the owner why.',
    hi: 'यह प्राइस बुक से {{excess, money}} ज़्यादा है। मालिक को वजह बताएँ।',
  },
  part_not_for_car: {
    en: 'The price book doesn’t list this part for this car.',
    hi: 'प्राइस बुक में यह पार्ट इस कार के लिए नहीं है।',
  },
  checklist_closed: {
    status: 409,
    en: 'The checklist can be ticked only while the work is under way.',
    hi: 'चेकलिस्ट सिर्फ़ काम चलते समय ही भरी जा सकती है।',
  },
  notice_item_proposed: {
    en: 'Your approval is needed: {{item}}, {{price, money}}.',
    hi: 'आपकी मंज़ूरी चाहिए: {{item}}, {{price, money}}।',
  },
  notice_item_revised: {
    en: 'The mechanic revised {{item}}, now {{price, money}}. It needs your decision.',
    hi: 'मैकेनिक ने {{item}} में बदलाव किया है, अब {{price, money}}। आपका फ़ैसला चाहिए।',
  },
  notice_item_withdrawn: {
    en: 'The mechanic withdrew {{item}}. There is nothing to decide.',
    hi: 'मैकेनिक ने {{item}} वापस ले लिया है। अब फ़ैसले की ज़रूरत नहीं है।',
  },
  notice_item_approved: {
    en: 'The owner approved {{item}} at {{price, money}}.',
    hi: 'मालिक ने {{item}} को {{price, money}} में मंज़ूर किया।',
  },
  notice_item_declined: {
    en: 'The owner declined {{item}}. Don’t go ahead with it.',
    hi: 'मालिक ने {{item}} नामंज़ूर किया। यह काम न करें।',
  },
  notice_item_not_fitted: {
    en: '{{item}} was not fitted, so {{price, money}} is off your bill.',
    hi: '{{item}} नहीं लगाया गया, इसलिए आपके बिल से {{price, money}} हट गए।',
  },
  notice_handover_waived: {
    en: 'The office waived the handover code for the {{service}}.',
    hi: 'ऑफ़िस ने {{service}} के लिए हैंडओवर कोड से छूट दे दी है।',
  },
  notice_car_returned: {
    en: 'The mechanic has brought your car back. Check it over, then confirm.',
    hi: 'मैकेनिक आपकी कार वापस ले आए हैं। उसे जाँचकर पुष्टि करें।',
  },
  notice_return_confirmed: {
    en: 'The car from the cancelled {{service}} is confirmed as back with its owner.',
    hi: 'रद्द हुई {{service}} की कार मालिक के पास वापस पहुँचने की पुष्टि हो गई है।',
  },
};
