<?xml version="1.0" encoding="utf-8"?>
<!-- AsyncStorage keeps every record in one SQLite file, which is in the "database" domain. -->
<data-extraction-rules>
  <cloud-backup>
    <exclude domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <exclude domain="database" path="." />
  </device-transfer>
</data-extraction-rules>
