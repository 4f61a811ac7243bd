export default {
  service_not_offered: { en: 'This service isn’t offered for this car.', hi: 'यह सर्विस इस कार के लिए उपलब्ध नहीं है।' },
  pickup_not_offered: { en: 'This service is done at the doorstep only.', hi: 'यह सर्विस सिर्फ़ आपके पते पर ही होती है।' },
  outside_service_area: {
    en: 'This address is outside the areas that we serve.',
    hi: 'यह पता हमारे सेवा क्षेत्र से बाहर है।',
  },
  slot_required: { en: 'Choose a time slot.', hi: 'समय का स्लॉट चुनें।' },
  slot_other_city: { en: 'This slot is for another city than the address.', hi: 'यह स्लॉट पते वाले शहर का नहीं है।' },
  slot_full: { status: 409, en: 'Slot just filled', hi: 'स्लॉट अभी-अभी भर गया' },
  slot_closed: {
    status: 409,
    en: 'This slot has closed. Choose a later one.',
    hi: 'यह स्लॉट बंद हो चुका है। बाद का स्लॉट चुनें।',
  },
  capacity_below_booked: {
    en: '{{booked}} seats are already booked in this slot.',
    hi: 'इस स्लॉट में {{booked}} सीटें पहले से बुक हैं।',
  },
  price_changed: {
    status: 409,
    en: 'The total has changed from {{was, money}} to {{total, money}}. Nothing was booked.',
    hi: 'कुल रकम {{was, money}} से बदलकर {{total, money}} हो गई है। कुछ बुक नहीं हुआ।',
  },
  instant_unavailable: {
    status: 409,
    en: 'Instant isn’t available right now. Choose a slot.',
    hi: '“तुरंत” बुकिंग अभी उपलब्ध नहीं है। कोई स्लॉट चुनें।',
  },
  online_unavailable: {
    en: 'Online payment isn’t available. Pay after the service.',
    hi: 'ऑनलाइन भुगतान उपलब्ध नहीं है। सर्विस के बाद भुगतान करें।',
  },
  status_changed: {
    status: 409,
    en: 'This booking has moved on, so that step is no longer possible.',
    hi: 'यह बुकिंग आगे बढ़ चुकी है, इसलिए यह कदम अब संभव नहीं है।',
  },
  too_late_to_cancel: {
    status: 409,
    en: 'Work has started, so this booking can’t be cancelled.',
    hi: 'काम शुरू हो चुका है, इसलिए यह बुकिंग रद्द नहीं हो सकती।',
  },
  slot_unchanged: { en: 'The booking is already in this slot.', hi: 'बुकिंग पहले से इसी स्लॉट में है।' },
  too_late_to_reschedule: {
    status: 409,
    en: 'A booking can be moved only while cancelling it is free.',
    hi: 'बुकिंग का समय तभी बदल सकते हैं जब उसे रद्द करना मुफ़्त हो।',
  },
  fee_changed: {
    status: 409,
    en: 'Cancelling now costs {{fee, money}}. Nothing was cancelled.',
    hi: 'अभी रद्द करने पर {{fee, money}} लगेंगे। कुछ रद्द नहीं हुआ।',
  },
  handover_code_required: { en: 'Enter the owner’s 4-digit handover code.', hi: 'मालिक का 4 अंकों का हैंडओवर कोड लिखें।' },
  handover_code_wrong: {
    en: 'That isn’t the handover code. Tries left: {{left}}.',
    hi: 'यह हैंडओवर कोड नहीं है। बची कोशिशें: {{left}}।',
  },
  handover_locked: {
    status: 409,
    en: 'The handover code is locked after five wrong tries. Ask the office to waive it.',
    hi: 'पाँच गलत कोशिशों के बाद हैंडओवर कोड लॉक हो गया है। ऑफ़िस से छूट माँगें।',
  },
  notice_assigned: {
    en: 'A mechanic has accepted your {{service}}.',
    hi: 'एक मैकेनिक ने आपकी {{service}} स्वीकार कर ली है।',
  },
  notice_en_route: { en: 'Your mechanic is on the way.', hi: 'आपके मैकेनिक रास्ते में हैं।' },
  notice_arrived: {
    en: 'Your mechanic has arrived. Share the handover code to start.',
    hi: 'आपके मैकेनिक पहुँच गए हैं। शुरू करने के लिए हैंडओवर कोड बताएँ।',
  },
  notice_picked_up: { en: 'Your car has been picked up.', hi: 'आपकी कार पिक अप हो गई है।' },
  notice_in_progress: { en: 'Work on your {{service}} has started.', hi: 'आपकी {{service}} का काम शुरू हो गया है।' },
  notice_dropped: { en: 'Your car has been dropped back.', hi: 'आपकी कार वापस पहुँचा दी गई है।' },
  notice_completed: {
    en: 'Your {{service}} is done. The bill is ready.',
    hi: 'आपकी {{service}} पूरी हो गई है। बिल तैयार है।',
  },
  notice_paid: {
    en: 'Your {{service}} is paid in full. Thank you.',
    hi: 'आपकी {{service}} का पूरा भुगतान हो गया है। धन्यवाद।',
  },
  notice_requested: {
    en: 'We are finding another mechanic for your {{service}}.',
    hi: 'हम आपकी {{service}} के लिए दूसरा मैकेनिक ढूँढ रहे हैं।',
  },
  notice_cancelled: { en: 'The booking for {{service}} was cancelled.', hi: '{{service}} की बुकिंग रद्द कर दी गई।' },
  notice_moved: {
    en: 'We moved your {{service}} to the {{hour}}:00 slot on {{day, date}}. The price is the same.',
    hi: 'हमने आपकी {{service}} को {{day, date}} के {{hour}}:00 बजे वाले स्लॉट में कर दिया है। कीमत वही है।',
  },
  notice_rescheduled: {
    en: 'The {{service}} job was moved to another time, so it is off your list.',
    hi: '{{service}} का समय बदल गया है, इसलिए यह काम आपकी सूची से हट गया है।',
  },
};
