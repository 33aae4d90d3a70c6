import type { Band } from './bands';

type BandNote = { title: string; text: string };

export const BAND_NOTES: Record<Band['key'], BandNote[]> = {
  firstTurns: [
    {
      title: 'Boxes',
      text: 'Find the lowest, widest ride-on box and 50-50 it: flat base, knees soft, eyes on the end.',
    },
    {
      title: 'Jumps',
      text: 'Ollie off rollers first. Then watch a few riders for speed and straight air the smallest kicker until you find the landing every time.',
    },
    {
      title: 'Between features',
      text: 'Ride a bit of every lap switch and try nose and tail presses on the snow. Your first 180s come from there.',
    },
  ],
  parkRegular: [
    {
      title: 'Boxes and rails',
      text: 'Turn your 50-50 into a boardslide and a nose press on the flat box. When those feel dull, take the 50-50 to a low, straight rail.',
    },
    {
      title: 'Jumps',
      text: 'Add an Indy and a melon on the small kicker. Bring your knees up to your hand. Learn frontside and backside 180s on side hits before you take them to the jump.',
    },
    {
      title: 'Pipe and walls',
      text: 'Carve a little higher up the pipe each run and turn below the lip. The same turn gets you a low ride on a banked wall.',
    },
  ],
  styledRider: [
    {
      title: 'Rails',
      text: 'Take the slides you hold on boxes to a low down rail. Learn frontside boardslides back on the box, and 50-50 a mellow kink with your knees ready for the flat.',
    },
    {
      title: 'Jumps',
      text: 'With 180s solid both ways, go for a frontside 360 on the small kicker, then add a grab. Straight air a bigger jump before you spin it.',
    },
    {
      title: 'Pipe and walls',
      text: 'Get small airs out of both pipe walls, and hold a stall at the top of a wallride.',
    },
  ],
  ripper: [
    {
      title: 'Rails',
      text: 'Boardslide the kink end to end. Work out lipslides and 270s out on a box, then move them to the down rail.',
    },
    {
      title: 'Jumps',
      text: 'Own grabbed 360s both ways and a Cab 180 before the 540. Try it on a jump you know well, on a day with a soft landing.',
    },
    {
      title: 'Pipe',
      text: 'Link grabbed airs down the whole pipe, then add an alley-oop and a 360 on the last hit.',
    },
  ],
  signature: [
    {
      title: 'Your bag',
      text: 'Pick five of your hardest tricks and repeat them until you land more than you miss. Hold the grabs longer and ride away quiet.',
    },
    {
      title: 'Rails',
      text: 'Take 270s on and pretzels out from the box to the down rail, and only then to the kink. Relearn your favourites switch.',
    },
    {
      title: 'Jumps and pipe',
      text: 'Build 720s from 540s you never miss. Learn anything corked or upside down on an airbag, with a coach, before it goes to snow.',
    },
  ],
};
