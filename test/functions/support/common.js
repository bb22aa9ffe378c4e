export const WANDERER = 'onefarer.wanderer.monthly';
export const INSIDER = 'onefarer.insider.monthly';

export const expectRefusal = (promise, code) => expect(promise).rejects.toMatchObject({ code });
