<?xml version="1.0" encoding="utf-8"?>
<!--
    An include rule excludes every other file, so the userData database never leaves the phone.
    The ledger directory holds ledger.sqlite with its -wal and -shm journal files.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="async-storage/databases/ledger" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="async-storage/databases/ledger" />
    </device-transfer>
</data-extraction-rules>
