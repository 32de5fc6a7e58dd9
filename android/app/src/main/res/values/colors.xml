<resources>
    <color name="page_background">#FAF6EC</color>
    <color name="primary">#2E7023</color>
    <color name="icon_background">#3F8A2E</color>
</resources>
