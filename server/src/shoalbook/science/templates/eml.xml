<?xml version="1.0" encoding="UTF-8"?>
<eml:eml xmlns:eml="eml://ecoinformatics.org/eml-2.1.1"
         xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance"
         xsi:schemaLocation="eml://ecoinformatics.org/eml-2.1.1 http://rs.gbif.org/schema/eml-gbif-profile/1.1/eml.xsd"
         packageId="{{ package_id }}" system="http://gbif.org" scope="system" xml:lang="en">
  <dataset>
    <title xml:lang="en">Community marine sightings and catches shared through {{ operator_name }}</title>
    {% for role in ("creator", "metadataProvider") %}
    <{{ role }}>
      <organizationName>{{ operator_name }}</organizationName>
      <electronicMailAddress>{{ operator_email }}</electronicMailAddress>
    </{{ role }}>
    {% endfor %}
    <pubDate>{{ publication_date }}</pubDate>
    <language>en</language>
    <abstract>
      <para>Sightings and catches of marine species that fishers, guides and coastal residents recorded in Shoalbook and chose to share. Records are opportunistic, and identifications are the contributors' own. Counts are summed by species, kind (samplingProtocol), local month and position rounded to 0.01 degrees. Catches from a cell with fewer than three contributors are given at 0.1 degrees. Catches are not published for no-take zones or closures, whether or not any were recorded, nor are records without a matched species.</para>
    </abstract>
    <keywordSet>
      <keyword>Occurrence</keyword>
      <keywordThesaurus>GBIF Dataset Type Vocabulary: http://rs.gbif.org/vocabulary/gbif/dataset_type.xml</keywordThesaurus>
    </keywordSet>
    <intellectualRights>
      <para>This work is licensed under a <ulink url="http://creativecommons.org/licenses/by-nc/4.0/legalcode"><citetitle>Creative Commons Attribution Non Commercial (CC-BY-NC) 4.0 License</citetitle></ulink>.</para>
    </intellectualRights>
    <contact>
      <organizationName>{{ operator_name }}</organizationName>
      <electronicMailAddress>{{ operator_email }}</electronicMailAddress>
    </contact>
  </dataset>
</eml:eml>
