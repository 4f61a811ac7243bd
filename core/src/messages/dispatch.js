export default {
  offer_closed: { status: 409, en: 'This offer has closed.', hi: 'यह ऑफ़र बंद हो चुका है।' },
  already_offered: {
    status: 409,
    en: 'This job is already offered or taken.',
    hi: 'यह काम पहले ही ऑफ़र या स्वीकार हो चुका है।',
  },
  mechanic_busy: { status: 409, en: 'Finish your current job first.', hi: 'पहले अपना मौजूदा काम पूरा करें।' },
};
