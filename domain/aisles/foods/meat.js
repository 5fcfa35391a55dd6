export const MEAT = `
  meat, mince, beef, veal, pork, lamb, mutton, goat, venison, bison, rabbit, chicken, turkey, duck, goose, hen, quail,
  pheasant, partridge, pigeon, poussin, guinea fowl, steak, sirloin, ribeye, rib eye, brisket, chuck, rump, loin,
  tenderloin, roast, chop, cutlet, fillet, filet, rib, sparerib, shank, shoulder, belly, breast, thigh, drumstick,
  wing, leg, oxtail, liver, kidney, giblet, sweetbread, tripe, bone, bone marrow, hock, trotter, burger, hamburger,
  patty, meatball, bacon, lardon, pancetta, guanciale, ham, gammon, prosciutto, speck, salami, pepperoni, chorizo,
  chouriço, mortadella, pastrami, sausage, andouille, kielbasa, bratwurst, frankfurter, hot dog, black pudding,
  pâté de campagne, foie gras, suet, duck fat, goose fat, chicken fat, dripping,

  fish, seafood, bass, bream, cod, flounder, grouper, haddock, hake, halibut, herring, kipper, mackerel, mahi, mullet,
  perch, plaice, pollock, salmon, snapper, sole, tilapia, trout, turbot, fresh tuna, ahi tuna, fresh sardine, lox,
  roe, caviar, shrimp, prawn, langoustine, lobster, crab, crawfish, clam, cockle, mussel, oyster, scallop, squid,
  calamari, octopus,

  fleisch, hack, gulasch, schnitzel, hähnchen, huhn, brust, keule, schinken, wurst, würstchen, fisch, lachs, garnele,
  vlees, gehakt, kip, kippenvleugel, sukade, lappen, spek, spekjes, worst, spekreepjes, biefstuk, vis, zalm, kabeljauw,
  garnalen, viande, rôti de, bavette, bœuf, veau, porc, agneau, poulet, canard, dinde, jambon, saucisse, poisson,
  saumon, cabillaud, crevette, moule, carne, ternera, cerdo, cordero, pollo, pavo, pechuga, jamón, panceta, salchicha,
  pescado, merluza, bacalao, gamba, camarón, camarones, frango, porco, bife, linguiça, presunto, peixe, bacalhau,
  camarão, manzo, vitello, maiale, agnello, salsiccia, macinato, pesce, salmone, gamberi, cozze, vongole, kylling,
  kyckling, färs, nötfärs, kött, nötkött, fläsk, korv, lax, oksekød, svinekød, kjøttdeig, pølser, laks, torsk, rejer,
  reker, räkor, mięso, mięsa, kurczak, kurczaka, boczek, boczku, kiełbasa, kiełbasy, szynka, szynki, csirke, marha,
  sertés, darált hús, kolbász, szalonna, sonka`
