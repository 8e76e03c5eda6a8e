// One plant per line, under its Latin, English, French, German, Dutch and trade names, normalized
// and without a final plural s. An underscore joins two words, each without any final s.
export const PLANT_NAMES = `
rose rosa rosen roos rozen rosier
tulipa tulip tulipe tulpe tulpen tulp
paeonia peony peonie pivoine pfingstrose pfingstrosen pioen pioenroos pioenen
ranunculus renoncule ranunkel ranonkel
eustoma lisianthus lisi lisy
dianthus carnation oeillet illet nelke nelken anjer
chrysanthemum chrysantheme chrysanthemen chrysant chrysanth chrys chr mum
santini
hydrangea hortensia hortensie
lilium lily lilie lys lis lilien lelie
gerbera
germini gerbera_mini mini_gerbera ge_mi
gypsophila gypsophile gypso gyps gyp schleierkraut gipskruid baby_breath
helianthus sunflower tournesol sonnenblume zonnebloem
hippeastrum amaryllis
zantedeschia calla arum
matthiola stock giroflee levkoje violier
antirrhinum snapdragon muflier lowenmaul leeuwenbek gueule_loup
lathyrus sweet_pea poi_senteur wicke duftwicke
delphinium larkspur pied_alouette rittersporn ridderspoor dauphinelle
alstroemeria alstromere alstromerie alstro inkalilie lys_inca
freesia freesie
anemone anemoon
dahlia dahlie
narcissus narcisse daffodil jonquille narzisse narcis osterglocke
hyacinthus hyacinth jacinthe hyazinthe hyacint
gladiolus gladioli glaieul gladiole gladiool
iris
orchid orchidee orchidea
chamelaucium waxflower wax wachsblume wax_flower fleur_cire
eryngium thistle chardon distel edeldistel sea_holly
limonium statice strandflieder
hypericum millepertuis johanniskraut
helleborus hellebore christrose rose_noel christma_rose
convallaria muguet maiglockchen lily_valley
syringa lilas lilac flieder sering
viburnum viorne schneeball boule_neige guelder_rose
papaver poppy pavot coquelicot mohn klaproos
centaurea cornflower bleuet kornblume korenbloem
scabiosa scabious scabieuse skabiose
astrantia astrance sterndolde
veronica veronique ehrenpreis
campanula campanule glockenblume
tanacetum matricaria matricaire camomille chamomile feverfew kamille
leucanthemum marguerite margerite margriet
strelitzia bird_paradise oiseau_paradi
acacia mimosa mimose
gossypium cotton_flower fleur_coton baumwolle
euphorbia_pulcherrima poinsettia weihnachtsstern kerstster
cyclamen alpenveilchen
calluna bruyere heather heide erica
eucalyptus eukalyptus euca
ruscus fragon
gaultheria salal
pistacia pistache pistachier pistachio pistazie lentisque lentisco
rumohra leatherleaf leather_leaf lederfarn ledervaren fougere_cuir
fatsia aralia
hedera ivy lierre efeu klimop
ilex holly houx stechpalme hulst
viscum mistletoe gui mistel maretak
abies fir sapin tanne
cynorhodon rosehip rose_hip hagebutte rozenbottel
salix willow saule weide wilg
olea olive olivier olijf
rosmarinus rosemary romarin rosmarin
`;

// Dutch auction names start with these codes: "R GR RED NAOMI", "TU EN DYNASTY".
export const PLANT_BY_AUCTION_CODE = new Map(
  Object.entries({
    r: 'rose',
    tu: 'tulipa',
    li: 'lilium',
    ge: 'gerbera',
    di: 'dianthus',
    fr: 'freesia',
    eus: 'eustoma',
    ran: 'ranunculus',
    hyp: 'hypericum',
  }),
);

// Common cut roses whose name does not state their colour.
export const COLOR_BY_ROSE_VARIETY = new Map(
  Object.entries({
    avalanche: 'white',
    vendela: 'white',
    akito: 'white',
    mondial: 'white',
    athena: 'white',
    tibet: 'white',
    naomi: 'red',
    freedom: 'red',
    explorer: 'red',
    rhodo: 'red',
    baccara: 'red',
    sweet: 'pink',
    aqua: 'pink',
    hermosa: 'pink',
  }),
);
