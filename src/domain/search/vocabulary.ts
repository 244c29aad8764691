/** One kind of thing in a home. Each property is a comma-separated list of lower-case phrases. */
export interface VocabularyEntry {
  /** Synonyms in American and British usage. Plurals and joined compounds are implied. */
  names: string;
  /** The first names of the entries that a home without this item has in its place. */
  related?: string;
  /** Symptoms and parts. A query matches a phrase's words in any order and inflection. */
  symptoms?: string;
}

/** Faults and parts that many items have. They count toward the item that the query names. */
export const GENERIC_PROBLEM_WORDS = `
  air alarm banging battery beeping belt bent blade blank blinking blocked blowing blown board
  bottom bulb burning burnt burst button buzzing cable chain charging chipped clicking clogged
  close code cold control cord cover cracked cycle damaged damp dead dented died dirty display door
  drain drawer dripping dropped dropping dry electric empty error fallen fan fell fill filter
  flashing flat flickering floor frame frozen full gas gasket glass grinding handle heat hinge
  hissing hole hose hot humming jammed knob knocking latch leaking leaky leg lid light lock loose
  lost loud low missing mold motor mould noise noisy offline open overflowing overheating panel
  pipe plug power pressure puddle pump rattling remote reset ripped rotten running rust rusty
  sagging scratched screen seal sensor shaking shattered shelf shut slow smashed smell smelly smoke
  snapped sound sparking spring squeaking squeaky squealing stain start sticking stinks stuck
  switch tank timer torn tripping turn valve vent vibrating warm water weak wet wheel whistling
  wire wobbling wobbly worn`;

/** Words that say where a problem is, and not what has it. */
export const LOCATION_WORDS = `
  attic backyard balcony basement bathroom bedroom cellar den dining downstairs garage garden guest
  hall hallway home house inside kitchen landing laundry living loft lounge master nursery office
  outside pantry patio porch study upstairs utility yard`;

/** When items share a symptom and their records tie, the earlier entry ranks first. */
export const VOCABULARY: VocabularyEntry[] = [
  // Heating, cooling and air
  {
    names: 'furnace, central heating, heating system, forced air, air handler',
    related: 'boiler, heat pump',
    symptoms: `no heat, no heating, heat out, heat off, heat not, heating broken, heating, heater,
      house cold, house freezing, house chilly, room cold, upstairs cold, downstairs cold,
      cold inside, freezing inside, freezing here, cold here, vents cold, blowing cold air, no airflow, blower, pilot,
      pilot light, igniter, ignitor, flame sensor, inducer, heat exchanger, short cycling, hvac,
      air filter, ducts, ductwork`,
  },
  {
    names: `water heater, hot water heater, hot water tank, hot water cylinder, hot water system,
      immersion heater, immersion, tankless, geyser`,
    related: 'boiler',
    symptoms: `hot water, water cold, warm water, lukewarm, lukewarm water, tepid, scalding,
      water heating, shower cold, shower lukewarm, shower freezing, bath cold, rusty water,
      water rotten eggs, pilot, pilot light, anode, relief valve, thermocouple`,
  },
  {
    names: 'boiler, combi, combi boiler',
    related: 'furnace, water heater',
    symptoms: 'radiators cold, kettling, condensate, expansion vessel, circulator, flue',
  },
  {
    names: `air conditioner, air conditioning, air con, a c, ac unit, central air, window ac,
      window unit, swamp cooler, evaporative cooler`,
    related: 'heat pump',
    symptoms: `house hot, house warm, house cooling, room hot, upstairs hot, too hot, hot inside,
      hot here, no cold air, cold air not, cool air, warm air, blowing warm, blowing hot, vents warm,
      no cooling, cooling, sweltering, stuffy, refrigerant, freon, condenser, compressor, capacitor,
      evaporator, coil frozen, hvac`,
  },
  {
    names: 'heat pump, mini split, ductless, split system, air source, geothermal',
    related: 'air conditioner, furnace',
    symptoms: 'reversing valve, auxiliary heat, emergency heat, outdoor unit',
  },
  {
    names: 'thermostat, tstat, room stat, heating controls, programmer',
    symptoms: 'temperature, temp, set temperature, change temperature, heating schedule, setpoint',
  },
  { names: 'radiator, towel rail, towel warmer', related: 'boiler', symptoms: 'bleeding, trv' },
  { names: 'space heater, baseboard heater, storage heater, fan heater, wall heater' },
  { names: 'underfloor heating, radiant floor, heated floor, floor heating' },
  {
    names: `fire place, wood stove, pellet stove, wood burner, log burner, gas fire, electric fire`,
    related: 'chimney',
    symptoms: 'hearth, damper, logs, soot, mantel',
  },
  { names: 'chimney', related: 'fire place', symptoms: 'flue, creosote, sweep, soot' },
  {
    names: 'dehumidifier',
    symptoms: `humid, humidity, musty, muggy, moisture, mildew, condensation, bucket full,
      basement damp, basement humid, basement musty, cellar damp, air damp`,
  },
  { names: 'humidifier', symptoms: 'air dry, static shocks, low humidity, mist' },
  { names: 'air purifier, air cleaner', symptoms: 'hepa, air quality, pollen, allergies' },
  { names: 'ceiling fan', symptoms: 'fan wobbling, fan wobbly, fan blades, pull chain' },
  { names: 'attic fan, whole house fan' },
  { names: 'air exchanger, ventilator, hrv, erv, mvhr', symptoms: 'ventilation, stale air' },

  // Kitchen
  {
    names: 'refrigerator, fridge, frig, fridge freezer, refrigerator freezer, ice box',
    symptoms: `food warm, food cold, food spoiling, food spoilt, food bad, food off, food freezing, milk,
      milk warm, groceries, vegetables, leftovers, drinks warm, no ice, ice, crisper, water dispenser,
      not cooling, not cold, compressor`,
  },
  {
    names: 'freezer, deep freeze, chest freezer',
    related: 'refrigerator',
    symptoms: `frozen food, food thawing, food defrosting, food melting, ice cream, meat thawing,
      thawing, defrosting, frost, ice buildup, ice build up, iced up, not freezing`,
  },
  {
    names: 'ice maker, ice machine, ice dispenser',
    related: 'refrigerator',
    symptoms: 'ice cubes',
  },
  { names: 'wine cooler, wine fridge, wine refrigerator, wine chiller, beverage cooler' },
  {
    names: 'dish washer, dishwashing machine',
    symptoms: `dishes, dishes dirty, dishes clean, dishes wet, dishes drying, dishes washing,
      plates, glasses cloudy, glasses spots, glasses film, cutlery, silverware, rinse aid, spray arm,
      detergent, soap dispenser, drain pump, not draining, top rack, bottom rack`,
  },
  {
    names: 'range, stove, cooker, range cooker',
    related: 'oven, cook top',
    symptoms: `burner, burner light, burner ignite, burner clicking, gas ring, gas smell, cooking,
      simmer, igniter`,
  },
  {
    names: 'oven',
    related: 'range',
    symptoms: 'baking, broiler, broil, preheat, roast, self clean, undercooked, convection',
  },
  {
    names: 'cook top, hob, stove top, range top',
    related: 'range',
    symptoms: 'induction, burner, pans, pans heating, pots',
  },
  {
    names: 'micro wave, microwave oven',
    symptoms: 'turntable, magnetron, reheat, food heating, plate spinning, plate turning, popcorn',
  },
  {
    names: `range hood, hood, cooker hood, stove hood, oven hood, vent hood, extractor hood,
      exhaust hood, kitchen extractor, kitchen exhaust, kitchen fan, stove fan, stove vent`,
    related: 'exhaust fan',
    symptoms: 'grease filter, cooking smells, cooking smoke, kitchen smoke, kitchen smoky',
  },
  {
    names: 'exhaust fan, extractor fan, extractor, vent fan, bathroom fan, bath fan',
    related: 'range hood',
    symptoms: 'mirror fogging, bathroom steam, steamy, ventilation',
  },
  {
    names: `garbage disposal, disposal, disposer, waste disposal, garburator, insinkerator,
      food grinder, sink grinder`,
    symptoms: 'sink humming, sink grinding, sink jammed, sink buzzing, food scraps',
  },
  {
    names: `coffee maker, coffee machine, espresso machine, espresso maker, espresso, coffee pot,
      percolator`,
    symptoms: 'coffee, no coffee, brewing, descale, frother, steam wand, latte, cappuccino, crema',
  },
  { names: 'kettle, tea kettle', symptoms: 'boiling' },
  { names: 'toaster, toaster oven', symptoms: 'toast' },
  { names: 'air fryer, fryer' },
  { names: 'blender, liquidiser, food processor, juicer', symptoms: 'smoothie' },
  { names: 'stand mixer, mixer', symptoms: 'dough, whisk' },
  { names: 'slow cooker, crock pot, pressure cooker, multi cooker, instant pot' },
  { names: 'rice cooker, rice maker' },
  { names: 'trash compactor, compactor' },
  { names: 'counter top, counter, work top, bench top', symptoms: 'granite, quartz, marble' },
  { names: 'cabinet, cupboard, cabinetry, kitchen units, vanity' },

  // Laundry and cleaning
  {
    names: `washing machine, washer, clothes washer, laundry machine, wash machine, front loader,
      top loader`,
    symptoms: `spin, not spinning, spin cycle, rinse cycle, wash cycle, clothes, laundry, washing,
      clothes soaking, clothes dripping, clothes dirty, clothes smell, clothes soapy, agitator, drum,
      suds, detergent, fabric softener, unbalanced, drain pump, not draining`,
  },
  {
    names: 'dryer, drier, tumble dryer, tumble drier, clothes dryer',
    symptoms: `clothes damp, clothes wet, clothes drying, laundry damp, laundry wet, laundry drying,
      towels damp, towels wet, towels drying, not drying, clothes, lint, tumbling, drum`,
  },
  {
    names: 'vacuum, vacuum cleaner, vac, hoover, roomba, robovac',
    symptoms: 'suction, sucking, brush roll, brush bar, dust bin',
  },
  { names: 'carpet cleaner, steam cleaner, steam mop' },
  { names: 'steam iron, clothes iron, garment steamer', symptoms: 'ironing' },
  { names: 'sewing machine', symptoms: 'bobbin, stitches' },
  { names: 'hair dryer, blow dryer' },

  // Plumbing
  {
    names: 'toilet, loo, w c, lavatory, commode, bidet',
    symptoms: `flush, not flushing, cistern, flapper, fill valve, ballcock, wax ring, bowl,
      keeps running, plunger`,
  },
  {
    names: 'faucet, tap, mixer tap',
    related: 'sink',
    symptoms: 'dripping, aerator, spout, sprayer, cartridge',
  },
  { names: 'sink, basin, wash basin', related: 'faucet', symptoms: 'plughole, p trap, u bend' },
  { names: 'shower, shower head', related: 'bath tub', symptoms: 'diverter' },
  { names: 'bath tub, tub, bath', related: 'shower', symptoms: 'caulk, plughole' },
  {
    names: 'spigot, hose bib, outside tap, outdoor tap, garden tap, outdoor faucet, outside faucet',
  },
  {
    names: 'sump pump, sump',
    symptoms: `flooding, basement flooding, basement water, basement wet, cellar flooding,
      cellar water, crawl space water, crawlspace water, float switch, pit, groundwater`,
  },
  {
    names: 'water softener, softener, water conditioner',
    symptoms: 'hard water, soft water, water spots, salty water, salt, brine, limescale, scale',
  },
  {
    names: 'water filtration, water purifier, reverse osmosis, ro system',
    symptoms: 'water tastes, water cloudy, drinking water, sediment',
  },
  {
    names: 'well pump, pressure tank, booster pump, borehole',
    symptoms: 'water pressure, water sputtering',
  },
  {
    names: 'shut off, stop cock, stop tap, stop valve, water main, main valve',
    symptoms: 'pipe burst, turn off water',
  },
  {
    names: 'plumbing, pipework, piping, repipe',
    symptoms: 'plumber, pipe burst, pipe frozen, pipe leaking, pipes banging, water hammer',
  },
  {
    names: 'septic, septic tank, sewer, drain field, leach field, cesspit, soakaway',
    symptoms: 'sewage, drains backing up, drains gurgling',
  },

  // Electricity, safety and security
  {
    names: `electrical panel, electric panel, breaker panel, breaker box, circuit breaker,
      service panel, main panel, sub panel, load center, fuse box, fuse board, consumer unit,
      distribution board, switch board`,
    symptoms: `breaker, breaker tripping, tripping, fuse, fuse blown, fuse blew, no power, power out,
      power cut, lost power, outage, electricity, electrics, electrician, lights flickering,
      lights out, no lights, lights dimming, outlet, outlet dead, socket, socket dead, circuit, wiring, rcd, gfci`,
  },
  { names: 'outlet, socket, receptacle, gfci, power point', related: 'electrical panel' },
  { names: 'generator, genset', symptoms: 'outage, blackout, backup power, transfer switch' },
  { names: 'solar, solar panel, photovoltaic, pv, inverter' },
  {
    names: 'ev charger, car charger, wall box, charge point, charging station',
    symptoms: 'car charging',
  },
  {
    names: 'light fixture, light fitting, lamp, chandelier, sconce, downlight, spot light',
    symptoms: 'bulb, dimmer',
  },
  {
    names: 'smoke alarm, smoke detector, fire alarm, fire detector, heat alarm',
    related: 'carbon monoxide',
    symptoms: 'chirping, beeping, ceiling beeping, ceiling chirping, low battery, false alarm',
  },
  { names: 'carbon monoxide, co alarm, co detector, co monitor', related: 'smoke alarm' },
  {
    names:
      'security system, alarm system, burglar alarm, house alarm, intruder alarm, security alarm',
    symptoms: 'siren, motion sensor, keypad',
  },
  { names: 'security camera, camera, cam, cctv', related: 'door bell', symptoms: 'footage' },
  { names: 'door bell, bell, door chime, intercom, buzzer', symptoms: 'chime, ringing' },
  { names: 'door lock, smart lock, dead bolt', symptoms: 'key, locked out, locksmith, keypad' },

  // Electronics
  {
    names: 'television, t v, telly, flat screen',
    symptoms: 'picture, no picture, no sound, screen black, channels, hdmi, remote control, pixels',
  },
  {
    names: 'router, wi fi, modem, internet, broadband, access point',
    symptoms: 'network, wireless, ethernet, connection, signal, online, buffering',
  },
  {
    names: 'sound bar, speaker, stereo, hi fi, sound system, home theater, home cinema, subwoofer',
  },
  { names: 'computer, laptop, pc, desktop, notebook', symptoms: 'boot, hard drive, keyboard' },
  {
    names: 'printer, scanner, copier',
    symptoms: 'printing, paper jam, paper stuck, ink, toner, scanning, cartridge',
  },
  { names: 'game console, games console, xbox, play station' },

  // The building
  {
    names: 'roof, roofing',
    symptoms: `shingles, slates, roofer, ceiling leaking, ceiling dripping, ceiling stain,
      ceiling water, ceiling wet, ceiling damp, attic leaking, attic water, attic wet, loft leaking,
      loft water, rain leaking, rain coming in, ice dam, storm damage, hail`,
  },
  {
    names: 'gutter, guttering, eaves trough, downspout, downpipe',
    symptoms: 'rain overflowing, rain spilling, rainwater, leaves clogged, eaves, fascia, soffit',
  },
  {
    names: 'window, double glazing, glazing',
    symptoms: `pane, sash, sill, draft, drafty, draught, draughty, glass cracked, glass broken,
      glass foggy, misted, condensation, glazier`,
  },
  { names: 'sky light, roof light, roof window, sun tunnel', related: 'roof' },
  {
    names: 'garage door, garage door opener, garage opener, door opener, opener',
    symptoms:
      'garage open, garage close, garage shut, garage stuck, garage remote, torsion, clicker',
  },
  { names: 'front door, entry door, entrance door' },
  { names: 'patio door, sliding door, french door, slider, bifold' },
  { names: 'siding, cladding, stucco, weather board, clapboard' },
  { names: 'foundation, underpinning', symptoms: 'subsidence, settling, wall cracked, slab' },
  { names: 'flooring, floor board, hardwood, laminate, parquet, lino', symptoms: 'floor creaking' },
  { names: 'carpet, carpeting, rug' },
  { names: 'tiling, back splash, splash back', symptoms: 'grout' },
  { names: 'dry wall, plaster board, sheet rock, plaster', symptoms: 'wall hole' },
  { names: 'blind, shade, curtain, drape, shutter, window blind, window shade' },
  { names: 'staircase, banister, hand rail, railing' },
  {
    names: 'paint, paintwork, color, colour, emulsion, repaint',
    symptoms: 'touch up, touchup, scuffed, peeling, flaking, wall marks, wall scratched, painter',
  },

  // Outdoors
  {
    names: 'lawn mower, mower, lawn tractor',
    symptoms: 'mowing, grass, cut grass, cut lawn',
  },
  { names: 'string trimmer, strimmer, weed whacker, weed wacker, weed eater, line trimmer, edger' },
  { names: 'hedge trimmer, hedge cutter' },
  { names: 'leaf blower, garden vac' },
  { names: 'snow blower, snow thrower', symptoms: 'auger' },
  { names: 'chain saw' },
  { names: 'pressure washer, power washer, jet washer, jet wash', symptoms: 'nozzle, lance' },
  {
    names: 'sprinkler, irrigation, watering system',
    symptoms: `lawn watering, grass watering, garden watering, yard watering, lawn dry, lawn brown,
      grass brown, grass dying, zone, backflow`,
  },
  {
    names: 'grill, bbq, barbecue, barbeque, smoker',
    symptoms: 'propane, charcoal, grates, rotisserie',
  },
  { names: 'patio heater, fire pit' },
  { names: 'pool, swimming pool', symptoms: 'chlorine, algae, skimmer, water green' },
  { names: 'hot tub, spa, jacuzzi', symptoms: 'jets' },
  { names: 'fence, fencing', related: 'gate', symptoms: 'post leaning, pickets' },
  { names: 'gate', related: 'fence' },
  { names: 'deck, decking', symptoms: 'boards rotten, splinters' },
  { names: 'drive way, paving, paver', symptoms: 'asphalt, tarmac, pothole' },
  { names: 'shed, outbuilding, summer house' },

  // Furniture and leisure
  {
    names: 'sofa, couch, settee, sectional, love seat, futon, sofa bed',
    symptoms: 'cushion, upholstery',
  },
  { names: 'arm chair, recliner' },
  { names: 'mattress, bed', symptoms: 'lumpy, box spring, headboard' },
  { names: 'wardrobe, armoire, dresser, chest of drawers' },
  { names: 'book case, book shelf, book shelves, shelving' },
  { names: 'tread mill, running machine', symptoms: 'incline' },
  { names: 'exercise bike, stationary bike, spin bike' },
  { names: 'elliptical, cross trainer' },
  { names: 'rowing machine, rower' },
];
