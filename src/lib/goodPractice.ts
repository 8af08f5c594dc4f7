import type { Species } from './species';

interface GoodPractice {
  watching: string;
  handling: string;
}

/** General advice that holds on any coast. Legal distances and limits are the zones' to state. */
export const GOOD_PRACTICE: Record<Species['group'], GoodPractice> = {
  fish: {
    watching: 'Give spawning groups and nests room, and don’t feed them.',
    handling:
      'Use wet hands, keep fingers out of the gills and release quickly. Send a bloated deep-water fish back down with a descending device.',
  },
  shark: {
    watching: 'Stay calm, leave it a clear way out and don’t bait it in.',
    handling:
      'Keep it in the water and never lift it by the tail or gills. Cut the line close if the hook won’t come out safely.',
  },
  ray: {
    watching: 'Watch from the side, not from above. Shuffle your feet in sandy shallows.',
    handling:
      'Stay clear of the tail and never lift it by the tail or breathing holes. Unhook it in the water if you can.',
  },
  whale: {
    watching:
      'Keep at least 100 m away, and farther from calves or where local rules ask. Go slow and never cross its path.',
    handling:
      'Never try to free a tangled whale yourself. Note the position and call the coastguard or a rescue team.',
  },
  dolphin: {
    watching:
      'Keep at least 50 m away, or farther where local rules ask. Hold a steady course and never split a group.',
    handling:
      'Don’t feed or touch them, and reel in while they are near. Call a rescue team for a stranded or tangled animal.',
  },
  seal: {
    watching: 'Keep at least 50 m away and dogs on a lead. If heads lift to watch you, back off.',
    handling:
      'A pup on its own is usually waiting for its mother, so leave it. Call a rescue team for a hurt or tangled animal.',
  },
  sirenian: {
    watching: 'Go at idle speed over seagrass and shallows, and watch for swirls on the surface.',
    handling:
      'Don’t touch them or offer food or fresh water. Call a rescue team for a hurt or tangled animal.',
  },
  turtle: {
    watching:
      'Stay several metres away and leave its path to the surface clear. Keep lights off nesting beaches.',
    handling:
      'If you hook one, don’t lift it by the line or pull the hook out. Keep it shaded and call a rescue team.',
  },
  seabird: {
    watching: 'Steer around resting flocks and keep well off nests. If birds take off, back away.',
    handling:
      'If you hook one, don’t cut the line. Reel in slowly, lift it with a net and cover its eyes. Call a rescue team for a swallowed hook.',
  },
  crustacean: {
    watching: 'Look without pulling them from their holes, and put rocks back as you found them.',
    handling:
      'Hold it by the body, not the legs or feelers. Return egg carriers, soft shells and small ones where you found them.',
  },
  cephalopod: {
    watching: 'Leave dens and egg clusters alone, and keep bright lights out of their eyes.',
    handling:
      'Use wet hands and never pull on the arms. Don’t touch a small octopus with blue rings: its bite can kill.',
  },
  mollusc: {
    watching: 'Step on bare rock, and leave empty shells for other animals to live in.',
    handling:
      'Measure before you prise one off, and refill holes that you dig. Never pick up a live cone shell.',
  },
  echinoderm: {
    watching: 'Watch where you put your hands and feet: spines break off easily.',
    handling: 'Keep them under water and never pull one off its rock, which tears its tube feet.',
  },
  jellyfish: {
    watching: 'Keep well clear: tentacles can trail many metres behind.',
    handling:
      'Don’t touch one, even on the beach, as it can still sting. Wear gloves to clear lines and nets.',
  },
  coral: {
    watching: 'Keep fins and hands off the reef. Use a mooring, or anchor in sand.',
    handling:
      'Don’t touch or collect it. If your line snags, cut it as short as you can rather than pulling.',
  },
  plant: {
    watching: 'Lift your propeller over seagrass and kelp, and anchor in bare sand.',
    handling:
      'Where gathering is allowed, cut a little and leave the base to regrow. Rinse your gear before moving to other waters.',
  },
  other: {
    watching: 'Give it room and let it move away. A photo helps to name it later.',
    handling:
      'Don’t touch what you can’t name. If you must, wear wet gloves and put it back where you found it.',
  },
};
