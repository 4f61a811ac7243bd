export default {
  offer_closed: { status: 409, en: 'This offer has closed.', hi: 'यह ऑफ़र बंद हो चुका है।' },
  already_offered: {
    status: 409,
    en: 'This job is already offered or taken.',
    hi: 'यह काम पहले ही ऑफ़र या स्वीकार हो चुका है।',
  },
  mechanic_busy: { status: 409, en: 'Finish your current job first.', hi: 'पहले अपना मौजूदा काम पूरा करें।' },
  mechanic_clash: {
    status: 409,
    en: 'This job clashes with other work that {{name}} has.',
    hi: 'यह काम {{name}} के दूसरे काम से टकराता है।',
  },
  mechanic_off_duty: { status: 409, en: '{{name}} is off duty.', hi: '{{name}} ड्यूटी पर नहीं हैं।' },
  mechanic_lacks_skill: {
    status: 409,
    en: '{{name}} does not do this kind of work.',
    hi: '{{name}} इस तरह का काम नहीं करते।',
  },
  mechanic_other_city: {
    status: 409,
    en: '{{name}} works in another city.',
    hi: '{{name}} दूसरे शहर में काम करते हैं।',
  },
  mechanic_on_another_job: {
    status: 409,
    en: '{{name}} is on a job now, and can’t take over another.',
    hi: '{{name}} अभी एक काम पर हैं और दूसरा नहीं ले सकते।',
  },
  car_handed_over: {
    status: 409,
    en: 'The car has been handed over. Only the office can pass this job to another mechanic.',
    hi: 'गाड़ी सौंपी जा चुकी है। अब केवल ऑफ़िस यह काम दूसरे मैकेनिक को दे सकता है।',
  },
  notice_offer: {
    en: 'New job: {{service}} in {{area}}. Answer within 2 minutes.',
    hi: 'नया काम: {{area}} में {{service}}। 2 मिनट में जवाब दें।',
  },
  notice_day_off: {
    en: 'The office took you off duty, and your unstarted jobs up to {{lastDay, date}} off your list: {{reason}}',
    hi: 'ऑफ़िस ने आपकी ड्यूटी बंद कर दी है और {{lastDay, date}} तक के बिना शुरू हुए काम आपकी सूची से हटा दिए हैं: {{reason}}',
  },
  notice_taken_back: {
    en: 'The office took the {{service}} job off your list: {{reason}}',
    hi: 'ऑफ़िस ने {{service}} का काम आपकी सूची से हटा दिया: {{reason}}',
  },
  notice_passed_to_you: {
    en: 'The office passed you a {{service}} job that is under way in {{area}}.',
    hi: 'ऑफ़िस ने आपको {{area}} में चल रहा {{service}} का काम सौंपा है।',
  },
  notice_mechanic_changed: {
    en: '{{name}} is taking over your {{service}}.',
    hi: 'अब {{name}} आपकी {{service}} का काम संभालेंगे।',
  },
  notice_long_wait: {
    en: 'No mechanic has taken your {{service}} yet. Keep waiting, pick a slot, or cancel for free.',
    hi: 'आपकी {{service}} के लिए अभी मैकेनिक नहीं मिला। इंतज़ार करें, स्लॉट चुनें या मुफ़्त में रद्द करें।',
  },
};
