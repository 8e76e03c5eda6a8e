// Words of column headers, without diacritics, in English, French, German, Dutch, Spanish, Italian,
// Portuguese and Swedish. `*` stands for any letters, which covers plurals and compounds.

export const TAX_WORDS = `tax taxe taxes taxation vat tva *mwst* ust* *steuer steuern *steuerbetrag
  *steuersatz btw* iva impuesto* impost* belasting* gst hst pst qst tps tvq tvh moms`;

export const DISCOUNT_WORDS = `discount discounts disc rem remise remises reduction* reduc rabais
  ristourne* *rabatt* *nachlass* ermassigung* *korting* descuento* desconto* dto sconto sconti promo
  promotion* coupon coupons`;

export const WORDS_BY_TAG = {
  date: `date dates datetime *datum fecha data day jour journee tag dag dia giorno timestamp
    horodatage zeitstempel zeitpunkt created cree creee creation erstellt`,
  time: 'time heure horaire *zeit tijd tijdstip hora ora orario',
  item: `item items lineitem* article articles art artikel* product products productnaam
    productomschrijving produit produits produkt* producto* articulo* articolo articoli prodott*
    element elements ware goods prestation fleur fleurs bouquet composition flower flowers menu
    produto* artigo*`,
  label: `name nom naam nombre nome title titre titel description desc descr designation libelle
    intitule *bezeichnung *beschreibung *omschrijving beschrijving descripcion concepto descrizione
    denominazione artikelname produktname artikelnaam productnaam label wording descricao namn
    beskrivning`,
  details: 'details detail text texte what quoi',
  qty: `qty qte qtes qt qta quantity quantities quantite* *menge *anzahl anz stuck stueck stk
    stuckzahl aantal hoeveelheid stuks cantidad cant unidades uds quantita pezzi units pcs pieces
    quantidade qtd antal`,
  count: 'count nb nbre nombre sold vendu* verkauft* verkocht* vendid* vendut* unites many',
  total: `total totals totaux totale totaal* amount amt montant mt mnt somme sum *summe *betrag
    gesamt* *bedrag importe importo monto value valeur *wert finalprice endpreis final finale
    valor summa belopp slutpris`,
  // The words of `total` that, unlike "amount", suggest the end of a calculation.
  final: 'total totals totaux totale totaal* gesamt* final finale finalprice endpreis slutpris',
  subtotal: 'subtotal sous sub zwischensumme subtotaal subtotale',
  sales: `sales revenue turnover takings ventes ca chiffre recette* *umsatz *umsatze *erlos *erlose
    *verkaufe *omzet *verkoop *verkopen ventas ingresos vendite ricavi incasso`,
  price: 'price prix tarif *preis *prijs precio prezzo pu pv pvu pvp vk retail each preco pris',
  unit: `unit unitaire unite each pu pvu einzel* stuckpreis stueckpreis stuk stukprijs stuksprijs
    eenheid* unitario unitaria unidad`,
  net: 'net nets nette nettes netto* neto neta netas netti liquido liquidas',
  gross: 'gross brut brute brutes bruts brutto* bruto* bruta brutas lordo lorde lordi',
  tax: TAX_WORDS,
  regionalTax: 'gst hst pst qst tps tvq tvh state county city local',
  rate: '% rate taux satz *steuersatz *stsatz rabattsatz prozent percent percentage pct pourcentage *tarief tasa taxa aliquota porcentaje',
  discount: DISCOUNT_WORDS,
  line: `line lines lineitem* ligne lignes position* pos zeile* regel* linea riga proportion share
    allocated`,
  order: `order orders cart receipt check bill invoice commande panier ticket recu facture bestell*
    beleg* bon bonnummer bonnr bonsumme kassenbon quittung* rechnung* auftrag* kassabon* factuur*
    ordernummer pedido recibo factura ordine scontrino ricevuta kvitto*`,
  transaction:
    'transaction transaktion* transactie* transaccion transazione transacao sale vente venta vendita',
  id: `id no nr num number numero *nummer *nr ref reference referenz referencia code codigo codice
    sku ugs plu ean gtin barcode identifiant`,
  status: 'status statut etat state *status zustand estado stato',
  type: 'type typ *typ belegart buchungsart transaktionsart vorgang soort tipo kind nature operation',
  cancellation: `cancel* void voided annul* storn* geannuleerd anulad* deleted supprime* geloscht`,
  refund: `refund* return returns returned rembours* retour retours *erstatt* retoure* terugbeta*
    reembols* devolucion* rimbors*`,
  shipping: `shipping ship shipped delivery postage livraison expedition port versand* liefer*
    verzend* bezorg* envio spedizione consegna`,
  payment: `paid payment payments tender paye payee paiement reglement regle encaisse bezahlt zahlung*
    betaald betaling* pagado pago pagato pagamento`,
  cost: `cost costs cogs cout couts achat pa *kosten ek einkauf* inkoop* kostprijs coste costo
    purchase wholesale supply`,
  fulfilment: 'fulfil*',
  fee: 'fee fees frais gebuhr*',
  unrelated: `profit margin marge margen margine *gewinn* *ertrag *winst beneficio tip tips gratuity
    pourboire* trinkgeld fooi propina  commission balance outstanding due
    change rendu loyalty points fidelite compare original stock inventory *bestand weight poids
    gewicht customer client* kunde* klant* buyer recipient billing facturation employee staff
    cashier server user vendeur vendeuse caissier employe mitarbeiter* kassierer* verkaufer*
    medewerker vendor supplier fournisseur brand marque categor* kategorie* *gruppe *groep group
    subgroup famille rayon department modifier* modificateur* option options variant* variation*
    note notes comment* kommentar* store shop location magasin boutique filiale register caisse kasse
    till table device terminal currency devise wahrung valuta zone fuseau email phone address zip
    method mode moyen reason motif card carte cash especes deposit duties average avg moyenne
    cumul* running exempt taxable updated modified birth fulfil* year annee month mois week semaine`,
  filler: `of the at in per by on and s de du des d l la le les en par a au et der die das am pro van
    del el di dell della is est eur usd gbp chf cad aud euro euros selling collected business local`,
};
